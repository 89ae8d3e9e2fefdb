import { screen, waitFor } from '@testing-library/react-native';
import { listSpotNames } from './support/explore';
import { pressControl, renderApp } from './support/render-app';
import { shiftClock } from './support/shift-clock';
import { createFixtureDevice } from './support/spot-fixtures';

const RECOMMENDATIONS = { route: { name: 'Recommendations' } };

afterEach(() => jest.restoreAllMocks());

test('in January, the southern list has Raja Ampat with its true months', async () => {
  shiftClock('2027-01-15T12:00Z');
  await renderApp(createFixtureDevice(), RECOMMENDATIONS);

  await pressControl('Season', 'tab');
  await pressControl('Southern', 'radio');

  expect(
    await screen.findByRole('button', { name: 'Cape Kri' }),
  ).toHaveTextContent(/Best: Oct–Apr/);
});

test('Season starts on the home hemisphere', async () => {
  const device = createFixtureDevice();
  device.services.locale.countryCode = 'AU';
  await renderApp(device, RECOMMENDATIONS);

  await pressControl('Season', 'tab');

  expect(screen.getByRole('radio', { name: 'Southern' })).toBeChecked();
});

test('without any forecast, Today leads to the spots in season', async () => {
  shiftClock('2027-09-15T12:00Z');
  await renderApp(createFixtureDevice(), RECOMMENDATIONS);

  await pressControl('See what’s in season');

  await waitFor(() =>
    expect(listSpotNames()).toEqual(['Munseom', 'Blue Hole', 'Inland Sea']),
  );
});
