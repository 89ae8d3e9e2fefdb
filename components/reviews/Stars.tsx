import { MAX_STARS } from '@sumbi/models/reviews';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Touchable } from '../common';

export const STAR_VALUES = range(1, MAX_STARS + 1);

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return isFilled ? (
    <Icon name="star" color="gold" size={size} />
  ) : (
    <Icon name="star-outline" color="secondaryText" size={size} />
  );
}

export function Stars({ stars }: { stars: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count: stars })}
      style={styles.row}
    >
      {STAR_VALUES.map(value => (
        <Star key={value} isFilled={value <= stars} size={16} />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** 0 until the user chooses. */
  stars: number;
  onChange(stars: number): void;
}

export function StarInput({ stars, onChange }: StarInputProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={[styles.row, styles.input]}>
      {STAR_VALUES.map(value => (
        <Touchable
          key={value}
          role="radio"
          aria-label={t('reviews.stars', { count: value })}
          aria-checked={value === stars}
          onPress={() => onChange(value)}
          style={styles.target}
        >
          <Star isFilled={value <= stars} size={44} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  input: { marginLeft: -6 },
  target: { padding: 4 },
});
