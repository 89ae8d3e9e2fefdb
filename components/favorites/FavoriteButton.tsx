import { useTranslation } from 'react-i18next';
import Animated, {
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { IconButton, useAppStore, useStores, useTrySave } from '../common';
import { useRunSignedIn } from '../sign-in';

const PULSE_SCALE = 1.35;
const PULSE_TIMING = { duration: 130 };

/** The heart in the header of a catalogue spot. */
export function FavoriteButton({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const stores = useStores();
  const trySave = useTrySave();
  const runSignedIn = useRunSignedIn();
  const isFavorite = useAppStore('records', state =>
    state.records.favorite.has(spotId),
  );
  const scale = useSharedValue(1);

  function addFavorite() {
    const { records, saveRecord } = stores.records.getState();
    // The account that a guest signs in to can already have this favorite.
    if (
      records.favorite.has(spotId) ||
      trySave(() => saveRecord('favorite', { spotId }))
    ) {
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, PULSE_TIMING),
          withTiming(1, PULSE_TIMING),
        ),
      );
    }
  }

  function removeFavorite() {
    trySave(() => stores.records.getState().deleteRecord('favorite', spotId));
  }

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        color="onPrimary"
        label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
        onPress={isFavorite ? removeFavorite : () => runSignedIn(addFavorite)}
      />
    </Animated.View>
  );
}
