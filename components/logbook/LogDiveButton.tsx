import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';
import { useRunSignedIn } from '../sign-in';

/** Opens the Log Editor at a catalogue spot or a My Spot, after Sign-in for a guest. */
export function LogDiveButton({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runSignedIn = useRunSignedIn();
  return (
    <Button
      icon="plus"
      label={t('logbook.logDiveHere')}
      onPress={() =>
        runSignedIn(() => navigation.navigate('LogEditor', { spotId }))
      }
    />
  );
}
