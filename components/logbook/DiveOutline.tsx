import { getDiveOutline } from '@sumbi/models/logbook';
import type { DiveLog } from '@sumbi/models/records';
import { useId } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';
import { WaterGradient } from '../common';

interface DiveOutlineProps {
  log: Pick<DiveLog, 'depthProfile' | 'maxDepthM'>;
  width: number;
  height: number;
  /** The length of the surface line on each side of the dive. */
  surfaceWidth: number;
  strokeWidth: number;
  /** Draws a dashed line at each of these fractions of the maximum depth. */
  guideFractions?: number[];
}

/** The dive's depth profile, or a schematic if it has none. */
export function DiveOutline({
  log,
  width,
  height,
  surfaceWidth,
  strokeWidth,
  guideFractions = [],
}: DiveOutlineProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const getX = (fraction: number) =>
    surfaceWidth + fraction * (width - 2 * surfaceWidth);
  const getY = (fraction: number) =>
    strokeWidth / 2 + fraction * (height - strokeWidth);
  const points = getDiveOutline(log)
    .map(({ x, y }) => `${getX(x).toFixed(1)},${getY(y).toFixed(1)}`)
    .join(' L');

  return (
    <Svg
      width={width}
      height={height}
      testID={log.depthProfile ? 'depth-profile' : 'dive-schematic'}
    >
      <WaterGradient id={gradientId} />
      <Path d={`M${points} Z`} fill={`url(#${gradientId})`} />
      {guideFractions.map((fraction, index) => (
        <Line
          key={index}
          x1={0}
          x2={width}
          y1={getY(fraction)}
          y2={getY(fraction)}
          stroke={colors.accent}
          strokeOpacity={0.55}
          strokeDasharray="3 4"
        />
      ))}
      <Path
        d={`M0,${getY(0)} L${points} H${width}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
