import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import type {
  MapMarker,
  MapViewHandle,
  MapViewProps,
} from '../components/common/native-components';
import { NativeMapView } from './NativeMapView';

jest.useFakeTimers();

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { Component } = require('react');
  class MockMapView extends Component {
    animateToRegion = mockAnimateToRegion;
    getMapBoundaries = async () => ({
      southWest: { latitude: 31, longitude: 125 },
      northEast: { latitude: 35, longitude: 127 },
    });
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker' };
});

const VISIBLE_REGION = { lat: 33, lon: 126, latDelta: 4, lonDelta: 2 };
const JEJU = { lat: 33, lon: 126, latDelta: 2, lonDelta: 2 };
const FIJI = { lat: -17, lon: 179, latDelta: 4, lonDelta: 4 };
const NATIVE_FIJI = {
  latitude: -17,
  longitude: 179,
  latitudeDelta: 4,
  longitudeDelta: 4,
};
const PIN: MapMarker = {
  key: 'munseom',
  position: { lat: 33.227, lon: 126.566 },
  content: <Text>86</Text>,
  width: 36,
  height: 40,
  anchor: 'bottom',
  accessibilityLabel: 'Munseom',
};

function renderMap(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapViewHandle>();
  render(
    <NativeMapView
      ref={ref}
      initialRegion={JEJU}
      markers={[]}
      isInteractive
      {...props}
    />,
  );
  return ref;
}

function emitMapEvent(handlerName: string, payload?: object) {
  return act(async () =>
    screen.UNSAFE_getByType(MapView).props[handlerName](payload),
  );
}

function emitLayout() {
  return emitMapEvent('onLayout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } },
  });
}

async function renderReadyMap(props?: Partial<MapViewProps>) {
  const ref = renderMap(props);
  await emitLayout();
  await emitMapEvent('onMapReady');
  return ref;
}

beforeEach(() => {
  mockAnimateToRegion.mockClear();
});

test('the visible region is reported once the map is ready', async () => {
  const onRegionChange = jest.fn();
  await renderReadyMap({ onRegionChange });
  expect(onRegionChange.mock.calls).toEqual([[VISIBLE_REGION]]);
});

test('the end of a pan reports the new region', async () => {
  const onRegionChange = jest.fn();
  await renderReadyMap({ onRegionChange });
  await emitMapEvent('onRegionChangeComplete', NATIVE_FIJI);
  expect(onRegionChange).toHaveBeenLastCalledWith(FIJI);
});

test('a ready map animates at once', async () => {
  const ref = await renderReadyMap();
  act(() => ref.current?.animateToRegion(FIJI));
  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_FIJI, 400]]);
});

test('an early animation waits for both loading and layout', async () => {
  renderMap().current?.animateToRegion(FIJI);
  await emitMapEvent('onMapReady');
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
  await emitLayout();
  expect(mockAnimateToRegion.mock.calls).toEqual([[NATIVE_FIJI, 400]]);
});

async function startAnimation() {
  const onRegionChange = jest.fn();
  const ref = await renderReadyMap({ onRegionChange });
  onRegionChange.mockClear();
  act(() => ref.current?.animateToRegion(FIJI));
  return onRegionChange;
}

test('a move that emits no event still reports the visible region', async () => {
  const onRegionChange = await startAnimation();
  await act(async () => jest.runOnlyPendingTimers());
  expect(onRegionChange.mock.calls).toEqual([[VISIBLE_REGION]]);
});

test('a move that emits its event is reported once', async () => {
  const onRegionChange = await startAnimation();
  await emitMapEvent('onRegionChangeComplete', NATIVE_FIJI);
  await act(async () => jest.runOnlyPendingTimers());
  expect(onRegionChange.mock.calls).toEqual([[FIJI]]);
});

test('a press on the map reports its position', async () => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });
  await emitMapEvent('onPress', {
    nativeEvent: {
      coordinate: { latitude: 33.2, longitude: 126.5 },
      position: { x: 12, y: 80 },
    },
  });
  expect(onPress).toHaveBeenCalledWith({ lat: 33.2, lon: 126.5 });
});

test("a press on a marker calls the marker's handler", async () => {
  const onPress = jest.fn();
  await renderReadyMap({ markers: [{ ...PIN, onPress }] });
  screen
    .UNSAFE_getByType(Marker)
    .props.onPress({ nativeEvent: { action: 'marker-press' } });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a pin's tip lies on its position in both Google Maps and Apple Maps", async () => {
  await renderReadyMap({ markers: [PIN] });
  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    coordinate: { latitude: 33.227, longitude: 126.566 },
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -20 },
  });
});

test('a static map does not intercept touches', async () => {
  await renderReadyMap({ isInteractive: false });
  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});
