import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp } from './support/render-app';
import { setUpServerProcess } from './support/server-process';
import { signInDevice } from './support/sign-in-device';
import { completeSignIn } from './support/sign-in-flow';
import { createTestDevice } from './support/test-device';

const server = setUpServerProcess();

const spotId = 'kr-munseom';
const SPOT_DETAIL = { route: { name: 'SpotDetail', params: { spotId } } };
const FAVORITES = { route: { name: 'Favorites' } };

async function createDeviceWithFavorite() {
  const device = createTestDevice({ serverUrl: server.url });
  const { email } = await signInDevice(device, server, {
    records: { favorite: [{ spotId }] },
  });
  return { device, email };
}

async function pressFavoriteAsGuest() {
  await renderApp(createTestDevice({ serverUrl: server.url }), SPOT_DETAIL);
  await pressControl('Add to favorites');
}

function waitForPrefetch(device) {
  return waitFor(() =>
    expect(device.calls.responses).toContainEqual({
      method: 'get',
      path: '/v1/spots/kr-munseom/conditions',
      status: 200,
    }),
  );
}

function findWeekOutlook() {
  return screen.findByRole('img', { name: /^(\w{3}: [^;]+(; |$)){7}/ });
}

test("a guest's favorite is set after Sign-in, on the same spot", async () => {
  await pressFavoriteAsGuest();

  await completeSignIn(server);

  expect(screen.getByRole('heading', { name: 'Munseom' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Remove from favorites' }),
  ).toBeOnTheScreen();
});

test("a guest's press keeps a favorite that the account already has", async () => {
  const { email } = await createDeviceWithFavorite();
  await pressFavoriteAsGuest();

  await completeSignIn(server, email);

  expect(
    screen.getByRole('button', { name: 'Remove from favorites' }),
  ).toBeOnTheScreen();
});

test('a favorite is listed with its 7-day outlook', async () => {
  const { device } = await createDeviceWithFavorite();

  await renderApp(device, FAVORITES);
  await waitForPrefetch(device);

  expect(await findWeekOutlook()).toBeOnTheScreen();
});

test('Profile opens the favorites', async () => {
  const { device } = await createDeviceWithFavorite();
  await renderApp(device, { route: { name: 'Profile' } });

  await pressControl('Favorites');

  expect(await findWeekOutlook()).toBeOnTheScreen();
});

test('removing the last favorite empties the list', async () => {
  const { device } = await createDeviceWithFavorite();
  await renderApp(device, FAVORITES);
  await waitForPrefetch(device);
  await pressControl(/Munseom/);

  await pressControl('Remove from favorites');
  await pressControl('Back');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test('a favorite that was never opened has its full conditions offline', async () => {
  const { device } = await createDeviceWithFavorite();
  await renderApp(device, { route: { name: 'Profile' } });
  await waitForPrefetch(device);
  await screen.unmountAsync();
  device.setNetwork({ isOnline: false });

  await renderApp(device, SPOT_DETAIL);

  expect(await screen.findByText('Sunrise')).toBeOnTheScreen();
});
