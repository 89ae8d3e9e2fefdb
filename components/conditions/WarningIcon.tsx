import { getWarningLevel, type Warning } from '@sumbi/models/conditions';
import { View } from 'react-native';
import { Icon } from '../common';
import { useConditionsText } from './use-conditions-text';

/** Marks the most severe of `warnings` by shape and colour. Renders nothing if there is none. */
export function WarningIcon({
  warnings,
  size = 16,
}: {
  warnings: Warning[];
  size?: number;
}) {
  const { getWarningText } = useConditionsText();
  const level = getWarningLevel(warnings);
  if (!level) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={warnings.map(getWarningText).join(', ')}
    >
      {level === 'danger' ? (
        <Icon name="alert-octagon" color="error" size={size} />
      ) : (
        <Icon name="alert" color="caution" size={size} />
      )}
    </View>
  );
}
