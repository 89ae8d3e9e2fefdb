import { useTranslation } from 'react-i18next';
import { Button, useStores, useTrySave } from '../common';
import { useRunSignedIn } from '../sign-in';

export function MarkAsSeenButton({ speciesId }: { speciesId: string }) {
  const { t } = useTranslation();
  const stores = useStores();
  const runSignedIn = useRunSignedIn();
  const trySave = useTrySave();

  function markAsSeen() {
    const { records, saveRecord } = stores.records.getState();
    // A guest can sign in to an account that has the mark, whose date must not change.
    if (!records.seenSpecies.has(speciesId)) {
      trySave(() => saveRecord('seenSpecies', { speciesId }));
    }
  }

  return (
    <Button
      icon="eye-check-outline"
      label={t('encyclopedia.sightings.mark')}
      onPress={() => runSignedIn(markAsSeen)}
    />
  );
}
