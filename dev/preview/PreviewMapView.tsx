import type { MapRegion } from '@sumbi/models/map';
import {
  Suspense,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../components/common';
import { useTheme } from '../../stylesheets/theme';
import { Coastlines } from './Coastlines';
import {
  createProjection,
  fitRegion,
  getPositionAt,
  getVisibleRegion,
  panCamera,
  zoomCamera,
  type Size,
} from './map-camera';

const REGION_DEBOUNCE_MS = 80;
const MAX_PRESS_DISTANCE_PX = 4;

interface SizedMapProps extends MapViewProps {
  /** The initial region, or the argument of the last `animateToRegion` call. */
  requestedRegion: MapRegion;
  size: Size;
}

function SizedMap({
  requestedRegion,
  markers,
  onRegionChange,
  onPress,
  size,
}: SizedMapProps) {
  const { isDark } = useTheme();
  const [camera, setCamera] = useState(() => fitRegion(requestedRegion, size));
  const dragDistancePx = useRef(0);
  const projection = createProjection(camera, size);

  const showRegion = useEffectEvent((region: MapRegion) =>
    setCamera(fitRegion(region, size)),
  );
  useEffect(() => showRegion(requestedRegion), [requestedRegion]);

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.(getVisibleRegion(camera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportRegion(), REGION_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [camera, size]);

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 1) {
      dragDistancePx.current += Math.hypot(movementX, movementY);
      setCamera(current => panCamera(current, size, movementX, movementY));
    }
  }

  function handlePointerUp({ nativeEvent }: PointerEvent) {
    if (dragDistancePx.current <= MAX_PRESS_DISTANCE_PX) {
      onPress?.(
        getPositionAt(camera, size, nativeEvent.offsetX, nativeEvent.offsetY),
      );
    }
    dragDistancePx.current = 0;
  }

  function zoomAtPointer(factor: number, { offsetX, offsetY }: MouseEvent) {
    setCamera(current => zoomCamera(current, size, factor, offsetX, offsetY));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <svg
        width={size.width}
        height={size.height}
        onPointerDown={event =>
          event.currentTarget.setPointerCapture(event.pointerId)
        }
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onWheel={event =>
          zoomAtPointer(2 ** (-event.deltaY / 200), event.nativeEvent)
        }
        onDoubleClick={event => zoomAtPointer(2, event.nativeEvent)}
      >
        <rect
          width="100%"
          height="100%"
          fill={isDark ? '#0E2433' : '#CFE8F6'}
        />
        <Suspense>
          <Coastlines projection={projection} isDark={isDark} />
        </Suspense>
      </svg>
      {markers.map(({ key, position, width, height, anchor, ...marker }) => {
        const [x, y] = projection([position.lon, position.lat])!;
        const frame = {
          width,
          height,
          left: x - width / 2,
          top: y - (anchor === 'bottom' ? height : height / 2),
        };
        return (
          <Pressable
            key={key}
            role="button"
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
            style={[styles.marker, frame]}
          >
            {marker.content}
          </Pressable>
        );
      })}
    </View>
  );
}

/** The stand-in for the native map. Dragging pans it; the wheel or a double click zooms. */
export function PreviewMapView({ ref, ...props }: MapViewProps) {
  const [size, setSize] = useState<Size>();
  const [requestedRegion, setRequestedRegion] = useState(props.initialRegion);
  useImperativeHandle(
    ref,
    () => ({ animateToRegion: region => setRequestedRegion({ ...region }) }),
    [],
  );

  return (
    <View
      style={[
        styles.map,
        !props.isInteractive && styles.staticMap,
        props.style,
      ]}
      // A screen that is covered by another has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      {size && (
        <SizedMap {...props} requestedRegion={requestedRegion} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  staticMap: { pointerEvents: 'none' },
  marker: { position: 'absolute' },
});
