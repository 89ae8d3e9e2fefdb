import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../stylesheets/theme';

/** Defines the fill `url(#<id>)` inside an `Svg`. */
export function WaterGradient({ id }: { id: string }) {
  const { colors } = useTheme();
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={colors.waterTop} />
        <Stop offset="1" stopColor={colors.waterBottom} />
      </LinearGradient>
    </Defs>
  );
}
