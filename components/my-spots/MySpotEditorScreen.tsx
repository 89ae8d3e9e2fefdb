import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordsState } from '../../stores/records-store';
import { useDeviceServices, useStores, useTrySave } from '../common';
import type { ScreenProps } from '../navigation';
import { createBlankSpot } from './form-values';
import { MissingSpot } from './MissingSpot';
import { MySpotForm, type EditorParams } from './MySpotForm';
import { useSaveMySpot, type EditorTarget } from './use-save-my-spot';

function findTarget(
  { spotId, isSyncError, newSpot }: EditorParams,
  { records, syncErrors }: RecordsState,
  createUuid: () => string,
): EditorTarget | undefined {
  if (spotId === undefined) {
    const id = newSpot?.id ?? createUuid();
    return { mode: 'create', spot: createBlankSpot(id, newSpot?.name) };
  }
  const syncError = syncErrors.find(error => error.recordId === spotId);
  if (isSyncError && syncError?.type === 'mySpot') {
    return { mode: 'correct', spot: syncError.record, syncError };
  }
  const spot = records.mySpot.get(spotId);
  return spot && { mode: 'edit', spot };
}

function MySpotEditor({
  target,
  route: { params },
  navigation,
}: ScreenProps<'MySpotEditor'> & { target: EditorTarget }) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const saveSpot = useSaveMySpot(target);
  const [isSaved, setIsSaved] = useState(false);
  const isNew = target.mode === 'create';
  const shouldOpenDetail = isNew && !params.newSpot;

  const title = t(`mySpots.editor.${isNew ? 'newTitle' : 'editTitle'}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (isSaved && shouldOpenDetail) {
      navigation.replace('MySpotDetail', { spotId: target.spot.id });
    } else if (isSaved) {
      navigation.goBack();
    }
  }, [navigation, isSaved, shouldOpenDetail, target]);

  return (
    <MySpotForm
      original={target.spot}
      serverErrors={
        target.mode === 'correct' ? target.syncError.fields : undefined
      }
      selection={params.selection}
      isSaved={isSaved}
      onSave={spot => setIsSaved(trySave(() => saveSpot(spot)))}
    />
  );
}

export function MySpotEditorScreen(props: ScreenProps<'MySpotEditor'>) {
  const { records } = useStores();
  const { createUuid } = useDeviceServices();
  // Read once: a sync must not replace what the user is editing.
  const [target] = useState(() =>
    findTarget(props.route.params, records.getState(), createUuid),
  );
  return target ? <MySpotEditor {...props} target={target} /> : <MissingSpot />;
}
