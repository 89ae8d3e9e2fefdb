import type { NumberedDive } from '@sumbi/models/logbook';
import { useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, useAppStore, useStores, useTrySave } from '../common';
import { DiveNotFound, useNumberedDives } from '../logbook';
import type { ScreenProps } from '../navigation';
import { deleteLog } from './delete-log';
import { DivePage } from './DivePage';
import { LogActions } from './LogActions';
import { PagerControls } from './PagerControls';
import { SwipePager } from './SwipePager';

export function LogDetailScreen({
  navigation,
  route,
}: ScreenProps<'LogDetail'>) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const stores = useStores();
  const showToast = useAppStore('toast', state => state.showToast);
  const [isClosing, setIsClosing] = useState(false);
  const { logId } = route.params;
  const dives = useNumberedDives();
  const index = dives.findIndex(({ log }) => log.id === logId);
  const dive = dives[index];

  const handleDelete = useCallback(() => {
    if (trySave(() => deleteLog(stores, logId))) {
      setIsClosing(true);
      showToast({ message: t('logbook.deletion.done') });
      navigation.goBack();
    }
  }, [trySave, stores, logId, showToast, t, navigation]);

  useLayoutEffect(() => {
    navigation.setOptions({
      // From iOS 26 the back gesture covers the whole screen, where it would take the pager's swipes.
      fullScreenGestureEnabled: false,
      headerRight: () =>
        dive && <LogActions dive={dive} onDelete={handleDelete} />,
    });
  }, [navigation, dive, handleDelete]);

  if (!dive) {
    return isClosing ? <Screen /> : <DiveNotFound />;
  }

  const createPageHandler = (target: NumberedDive | undefined) =>
    target && (() => navigation.setParams({ logId: target.log.id }));
  const pageHandlers = {
    onPrevious: createPageHandler(dives[index - 1]),
    onNext: createPageHandler(dives[index + 1]),
  };

  return (
    <Screen>
      <SwipePager key={logId} {...pageHandlers}>
        <DivePage dive={dive} />
      </SwipePager>
      {dives.length > 1 && (
        <PagerControls
          diveNumber={dive.diveNumber}
          lastDiveNumber={dives.at(-1)!.diveNumber}
          {...pageHandlers}
        />
      )}
    </Screen>
  );
}
