import { screen, waitFor } from '@testing-library/react-native';
import { listSpotNames } from './support/explore';
import { pressControl, renderApp } from './support/render-app';
import { createTestDevice } from './support/test-device';
import { shiftClock } from './support/shift-clock';

const RECOMMENDATIONS = { route: { name: 'Recommendations' } };
const CAPE_KRI = { lat: -0.556, lon: 130.69 };

afterEach(() => jest.restoreAllMocks());

test('in January, the southern list has Raja Ampat with its true months', async () => {
  shiftClock('2027-01-15T12:00Z');
  await renderApp(createTestDevice({ position: CAPE_KRI }), RECOMMENDATIONS);

  await pressControl('Season', 'tab');
  await pressControl('Southern', 'radio');

  expect(
    await screen.findByRole('button', { name: 'Cape Kri' }),
  ).toHaveTextContent(/Best: Oct–Apr/);
});

test('Season starts on the home hemisphere', async () => {
  const device = createTestDevice();
  device.services.locale.countryCode = 'AU';
  await renderApp(device, RECOMMENDATIONS);

  await pressControl('Season', 'tab');

  expect(screen.getByRole('radio', { name: 'Southern' })).toBeChecked();
});

test('without any forecast, Today leads to the spots in season', async () => {
  await renderApp(createTestDevice(), RECOMMENDATIONS);

  await pressControl('See what’s in season');

  await waitFor(() => expect(listSpotNames()).not.toEqual([]));
});
