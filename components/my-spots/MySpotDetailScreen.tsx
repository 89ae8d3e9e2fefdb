import { hasPosition, type LocatedMySpot } from '@sumbi/models/my-spots';
import type { MySpot } from '@sumbi/models/records';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  IconButton,
  PullToRefresh,
  ScrollScreen,
  Section,
  Text,
  useAppStore,
  useTrySave,
} from '../common';
import { ConditionsSection } from '../conditions';
import { LogDiveButton, SpotDivesSection } from '../logbook';
import type { ScreenProps } from '../navigation';
import { LocationSection } from '../spot-detail';
import { AddPositionCard } from './AddPositionCard';
import { MissingSpot } from './MissingSpot';
import { MySpotHeading } from './MySpotHeading';
import { useMySpotConditions } from './use-my-spot-conditions';

function NotesAndDives({ spot }: { spot: MySpot }) {
  const { t } = useTranslation();
  return (
    <>
      {spot.notes !== null && (
        <Section title={t('mySpots.editor.notes')}>
          <Text selectable>{spot.notes}</Text>
        </Section>
      )}
      <SpotDivesSection spotId={spot.id} />
    </>
  );
}

function SpotWithPosition({ spot }: { spot: LocatedMySpot }) {
  const { t } = useTranslation();
  const conditions = useMySpotConditions(spot);
  const { view, refreshConditions } = conditions;
  return (
    <ScrollScreen
      footer={<LogDiveButton spotId={spot.id} />}
      refreshControl={<PullToRefresh onRefresh={refreshConditions} />}
    >
      <MySpotHeading spot={spot} />
      <ConditionsSection
        conditions={conditions}
        spot={{ waterType: 'sea', activities: spot.activities, hazards: [] }}
      />
      {view && view.waveHeightM !== null && (
        <Text variant="small" color="secondaryText">
          {t('mySpots.detail.forecastScope')}
        </Text>
      )}
      <NotesAndDives spot={spot} />
      <LocationSection position={spot} name={spot.name} isApproximate={false} />
    </ScrollScreen>
  );
}

function SpotWithoutPosition({ spot }: { spot: MySpot }) {
  return (
    <ScrollScreen footer={<LogDiveButton spotId={spot.id} />}>
      <MySpotHeading spot={spot} />
      <AddPositionCard spotId={spot.id} />
      <NotesAndDives spot={spot} />
    </ScrollScreen>
  );
}

export function MySpotDetailScreen({
  route,
  navigation,
}: ScreenProps<'MySpotDetail'>) {
  const { t } = useTranslation();
  const trySave = useTrySave();
  const { spotId } = route.params;
  const spot = useAppStore('records', state =>
    state.records.mySpot.get(spotId),
  );
  const deleteRecord = useAppStore('records', state => state.deleteRecord);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasSpot = spot !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        hasSpot && (
          <>
            <IconButton
              icon="pencil-outline"
              color="onPrimary"
              label={t('common.edit')}
              onPress={() => navigation.navigate('MySpotEditor', { spotId })}
            />
            <IconButton
              icon="trash-can-outline"
              color="onPrimary"
              label={t('mySpots.detail.delete')}
              onPress={() => setIsDialogOpen(true)}
            />
          </>
        ),
    });
  }, [navigation, t, spotId, hasSpot]);

  function deleteSpot() {
    setIsDialogOpen(false);
    if (trySave(() => deleteRecord('mySpot', spotId))) {
      navigation.goBack();
    }
  }

  if (!spot) {
    return <MissingSpot />;
  }
  return (
    <>
      {hasPosition(spot) ? (
        <SpotWithPosition spot={spot} />
      ) : (
        <SpotWithoutPosition spot={spot} />
      )}
      <ConfirmDialog
        isOpen={isDialogOpen}
        isDestructive
        title={t('mySpots.detail.deleteTitle')}
        message={t('mySpots.detail.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteSpot}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
