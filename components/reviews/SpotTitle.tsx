import { View } from 'react-native';
import { Text, useAppStore, useFormatter } from '../common';

export function SpotTitle({ spotId }: { spotId: string }) {
  const { localizeText, formatRegion } = useFormatter();
  const spot = useAppStore('catalog', state => state.spotsById.get(spotId));
  if (!spot) {
    return null;
  }
  return (
    <View>
      <Text variant="title" color="accent" role="heading">
        {localizeText(spot.name)}
      </Text>
      <Text variant="label" color="secondaryText">
        {formatRegion(spot)}
      </Text>
    </View>
  );
}
