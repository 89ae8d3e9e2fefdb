import { screen } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from './render-app';
import { signInDevice } from './sign-in-device';
import { createTestDevice } from './test-device';

/** Launches the app on `route` for a new account that has `logs` and `otherRecords`. Returns the device. */
export async function launchWithLogs(
  server,
  route,
  logs = [],
  otherRecords = {},
) {
  const device = createTestDevice({ serverUrl: server.url });
  await signInDevice(device, server, {
    records: { ...otherRecords, diveLog: logs },
  });
  await renderApp(device, { route });
  return device;
}

/** Enters each value in the field that its key labels. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(label, text);
  }
}

export async function pickSpot(name) {
  await pressControl('Spot');
  await enterText('Search spots and My Spots', name);
  await pressControl(name, 'radio');
}

export async function pickDate(date) {
  await pressControl('Date');
  await enterText('YYYY-MM-DD', date);
  await pressControl('Done');
}

/** Saves the open editor and waits for Log Detail. */
export async function saveDive() {
  await pressControl('Save dive');
  await screen.findByRole('button', { name: 'Delete dive' });
}
