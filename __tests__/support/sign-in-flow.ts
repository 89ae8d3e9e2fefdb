import { randomUUID } from 'node:crypto';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl } from './render-app';

/** Requests a code on the open Sign-in screen and returns it. */
export async function requestCodeOnScreen(server, email) {
  await enterText('Email', email);
  await pressControl('Send code');
  await screen.findByLabelText('Six-digit code');
  return server.callMethod('mailer.getLastCode', email);
}

/** Sends one change event, as autofill does: a complete code can remove the field before a blur. */
export async function enterCode(code) {
  await fireEventAsync.changeText(
    screen.getByLabelText('Six-digit code'),
    code,
  );
}

/** Completes the open Sign-in screen: for the existing account `email`, or for a new account. */
export async function completeSignIn(server, email) {
  await enterCode(
    await requestCodeOnScreen(server, email ?? `${randomUUID()}@sumbi.test`),
  );
  if (!email) {
    await enterText('Display name', 'Test Diver');
    await pressControl('Done');
  }
  await waitFor(() =>
    expect(screen.queryByLabelText('Six-digit code')).not.toBeOnTheScreen(),
  );
}
