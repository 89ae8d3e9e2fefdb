import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';

const LETTER_STROKES = [
  'M13.3 11.6C12.4 10.4 10.8 9.9 8.8 9.9C6.2 9.9 4.3 11 4.3 13C4.3 17.6 13.9 14.6 13.9 19.4C13.9 21.6 11.7 22.7 9 22.7C6.7 22.7 4.8 22.1 3.8 20.8',
  'M20.5 10V17.3a5.4 5.4 0 0 0 10.8 0M31.3 10V22.6',
  'M38.3 22.6V10M38.3 14.6a4.7 4.7 0 0 1 9.4 0V22.6M47.7 14.6a4.7 4.7 0 0 1 9.4 0V22.6',
  'M64.1 3V22.6M64.1 16.3a6.2 6.4 0 0 0 12.4 0a6.2 6.4 0 0 0 -12.4 0',
  'M83 10V22.6M83 3.2V3.4',
].join('');

export function Wordmark({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Sumbi">
      <Svg width={(height * 102) / 26} height={height} viewBox="0 0 102 26">
        <G fill="none" stroke={colors.onPrimary} strokeLinecap="round">
          <Path d={LETTER_STROKES} strokeWidth={4.4} />
          <Circle cx={90.4} cy={16} r={2} strokeWidth={1.5} />
          <Circle cx={95.4} cy={7} r={4.3} strokeWidth={1.7} />
        </G>
      </Svg>
    </View>
  );
}
