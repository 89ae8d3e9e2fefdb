import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { enterText, pressControl, renderApp } from './render-app';

export async function openExploreList(device) {
  await renderApp(device);
  await pressControl('Show list');
}

export function searchSpots(query) {
  return enterText('Spot, country or species', query);
}

/** The names in the mounted spot rows, sorted by index because FlashList recycles rows out of order. */
export function listSpotNames() {
  return screen
    .queryAllByTestId('spot-name')
    .sort((a, b) => getRowIndex(a) - getRowIndex(b))
    .map(element => element.props.children);
}

function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

export function getMapRegion() {
  return screen.getByTestId('map').props.region;
}

/** Centres the map on a position, with a viewport `spanDeg` wide and high. */
export async function panMap({ lat, lon }, spanDeg) {
  const region = { lat, lon, latDelta: spanDeg, lonDelta: spanDeg };
  fireEvent(screen.getByTestId('map'), 'pan', region);
  await waitFor(() => expect(getMapRegion()).toEqual(region));
  return region;
}
