import { act, screen, userEvent } from '@testing-library/react-native';
import { writeLogDraft } from '../services/log-drafts';
import { createStores } from '../stores';
import { enterText, pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

async function openSettings({ isOnline = true } = {}) {
  const device = createTestDevice({ serverUrl: server.url });
  const { email } = await signInDevice(device, server);
  await renderApp(device, { route: { name: 'Profile' } });
  await pressControl('Settings');
  await act(async () => device.setNetwork({ isOnline }));
  return { device, email };
}

async function changeDisplayName(displayName) {
  await pressControl(/Display name/);
  await enterText('Display name', displayName);
  await pressControl('Save');
}

async function submitAccountDeletion() {
  await pressControl(/Delete account/);
  await enterText('Type DELETE to confirm', 'delete ');
  await pressControl('Delete my account');
}

test('the display name can be changed without signal', async () => {
  await openSettings({ isOnline: false });

  await changeDisplayName('해녀');

  expect(await screen.findByRole('button', { name: /해녀/ })).toBeOnTheScreen();
});

test('a display name that is too long is refused with the limit', async () => {
  await openSettings();

  await changeDisplayName('a'.repeat(41));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use at most 40 characters.',
  );
});

test('signing out returns to the guest profile', async () => {
  await openSettings();

  await pressControl(/Sign out/);
  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
  await userEvent.press(confirmButton);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('signing out with an unsynced change asks first', async () => {
  await openSettings({ isOnline: false });
  await changeDisplayName('Offline Diver');

  await pressControl(/Sign out/);

  expect(
    await screen.findByText(/1 change is only on this phone/),
  ).toBeOnTheScreen();
});

test('signing out counts an unfinished log as unsynced', async () => {
  const { device } = await openSettings();
  const { ownerStorage } = createStores(device.services).account.getState();
  writeLogDraft(ownerStorage, {}, {});

  await pressControl(/Sign out/);

  expect(
    await screen.findByText(/1 change is only on this phone/),
  ).toBeOnTheScreen();
});

test('deletion is disabled until the confirmation is typed', async () => {
  await openSettings();

  await pressControl(/Delete account/);

  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('a confirmed deletion removes the account from the server', async () => {
  const { email } = await openSettings();

  await submitAccountDeletion();

  await screen.findByText('Your account has been deleted.');
  const { rows } = await server.callMethod(
    'pool.query',
    'SELECT id FROM accounts WHERE email = $1',
    [email],
  );
  expect(rows).toEqual([]);
});

test('a deletion that gets a 401 completes after Sign-in', async () => {
  const { email } = await openSettings();
  await pressControl(/Delete account/);
  await enterText('Type DELETE to confirm', 'DELETE');
  await server.callMethod('pool.query', 'DELETE FROM sessions');

  await pressControl('Delete my account');
  await completeSignIn(server, email);

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('a deletion on another phone is announced', async () => {
  const { device, email } = await openSettings();
  await server.callMethod(
    'pool.query',
    'DELETE FROM accounts WHERE email = $1',
    [email],
  );

  await act(async () => device.enterForeground());

  expect(
    await screen.findByText('Your account has been deleted.'),
  ).toBeOnTheScreen();
});

test('deletion without signal says that it needs a connection', async () => {
  await openSettings({ isOnline: false });

  await submitAccountDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});
