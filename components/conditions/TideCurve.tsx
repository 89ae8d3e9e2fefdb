import { type DayTide } from '@sumbi/models/conditions';
import { MINUTES_PER_DAY } from '@sumbi/models/time';
import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';
import { WaterGradient } from '../common';

const HEIGHT = 64;
const CURVE_TOP = 6;
const CURVE_HEIGHT = 46;
/** Keeps a tide of a few centimetres from filling the chart. */
const MIN_RANGE_M = 0.5;

interface Point {
  x: number;
  y: number;
}

/** Draws quadratic curves through the midpoints of consecutive `points`. */
function createSmoothPath(points: Point[]): string {
  const segments = points.map(({ x, y }, index) => {
    const next = points[index + 1] ?? { x, y };
    const curve = `Q${x},${y} ${(x + next.x) / 2},${(y + next.y) / 2}`;
    return index === 0 ? `M${x},${y} ${curve}` : curve;
  });
  return segments.join(' ');
}

/** The water level from midnight to midnight, with a cursor at `cursorMinute`. */
export function TideCurve({
  tide,
  cursorMinute,
}: {
  tide: DayTide;
  cursorMinute: number;
}) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const levelsM = tide.levels.map(level => level.levelM);
  const minLevelM = Math.min(...levelsM);
  const rangeM = Math.max(MIN_RANGE_M, Math.max(...levelsM) - minLevelM);
  const getX = (minuteOfDay: number) => (width * minuteOfDay) / MINUTES_PER_DAY;
  const getY = (levelM: number) =>
    CURVE_TOP + CURVE_HEIGHT * (1 - (levelM - minLevelM) / rangeM);
  const points = tide.levels.map(({ minuteOfDay, levelM }) => ({
    x: getX(minuteOfDay),
    y: getY(levelM),
  }));
  const curve = createSmoothPath(points);

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        <WaterGradient id={gradientId} />
        <Path
          d={`${curve} V${HEIGHT} H${points[0]?.x ?? 0} Z`}
          fill={`url(#${gradientId})`}
        />
        <Path d={curve} fill="none" stroke={colors.accent} strokeWidth={1.5} />
        <Line
          x1={getX(cursorMinute)}
          x2={getX(cursorMinute)}
          y1={0}
          y2={HEIGHT}
          stroke={colors.secondaryText}
          strokeDasharray="2 3"
        />
        {tide.extremes.map(({ minuteOfDay, levelM }) => (
          <Circle
            key={minuteOfDay}
            cx={getX(minuteOfDay)}
            cy={getY(levelM)}
            r={3.5}
            fill={colors.background}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
