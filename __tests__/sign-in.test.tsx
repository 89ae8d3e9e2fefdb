import { act, screen } from '@testing-library/react-native';
import {
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import {
  completeSignIn,
  enterCode,
  requestCodeOnScreen,
} from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();
const PROFILE = { route: { name: 'Profile' } };

afterEach(() => jest.restoreAllMocks());

async function openSignIn() {
  const device = createTestDevice({ serverUrl: server.url });
  await renderApp(device, PROFILE);
  await pressControl('Sign in');
  return device;
}

test('a new account stays signed in after a restart', async () => {
  const device = await openSignIn();
  await completeSignIn(server);

  await restartApp(device, PROFILE);

  expect(screen.getByRole('heading', { name: 'Test Diver' })).toBeOnTheScreen();
});

test('cancelling returns to the previous screen', async () => {
  await openSignIn();

  await pressControl('Close');

  expect(
    screen.getByRole('button', { name: /Language and units/ }),
  ).toBeOnTheScreen();
});

test('an invalid email is explained on its field', async () => {
  await openSignIn();
  await enterText('Email', 'diver@sumbi');

  await pressControl('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a full email address, like name@example.com.',
  );
});

test('requesting a code without signal says so', async () => {
  const device = await openSignIn();
  await act(async () => device.setNetwork({ isOnline: false }));
  await enterText('Email', 'offline@sumbi.test');

  await pressControl('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
});

test('a wrong code is explained on its field', async () => {
  await openSignIn();
  const code = await requestCodeOnScreen(server, 'wrong-code@sumbi.test');

  await enterCode(code === '000000' ? '111111' : '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /That code doesn’t match/,
  );
});

test('a code pasted with spaces is accepted', async () => {
  await openSignIn();
  const code = await requestCodeOnScreen(server, 'pasted-code@sumbi.test');

  await enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
});

test('resending is offered once the countdown ends', async () => {
  await openSignIn();
  await requestCodeOnScreen(server, 'resend@sumbi.test');
  expect(screen.getByRole('button', { name: /Resend in/ })).toBeDisabled();

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(
    await screen.findByRole('button', { name: 'Resend code' }),
  ).toBeEnabled();
});

test('resending clears the replaced code', async () => {
  await openSignIn();
  await requestCodeOnScreen(server, 'replaced-code@sumbi.test');
  await enterCode('123');
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await pressControl('Resend code');
  await screen.findByRole('button', { name: /Resend in/ });

  expect(screen.queryByDisplayValue('123')).not.toBeOnTheScreen();
});

test('an expired session cannot continue as another account', async () => {
  const device = createTestDevice({ serverUrl: server.url });
  await signInDevice(device, server);
  await device.services.tokenStorage.clearToken();

  await renderApp(device);

  expect(await screen.findByLabelText('Email')).toHaveProp('readOnly', true);
});

test('an expired session opens Sign-in and returns with the typed input intact', async () => {
  const device = createTestDevice({ serverUrl: server.url });
  const { email } = await signInDevice(device, server);
  await renderApp(device, { route: { name: 'PriorDives' } });
  await enterText('Number of dives', '400');
  await server.callMethod('pool.query', 'DELETE FROM sessions');

  await act(async () => device.enterForeground());
  await completeSignIn(server, email);

  expect(screen.getByText('Your first log will be #401.')).toBeOnTheScreen();
});
