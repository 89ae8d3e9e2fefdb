import type { RecordType, UserRecord } from '@sumbi/models/records';
import { useAppStore, useFormatter, type IconName } from '../common';

export const RECORD_ICONS: Record<RecordType, IconName> = {
  diveLog: 'book-open-page-variant-outline',
  mediaItem: 'image-outline',
  mySpot: 'flag-variant-outline',
  review: 'star-outline',
  favorite: 'heart-outline',
  seenSpecies: 'fish',
  achievementUnlock: 'trophy-outline',
  profile: 'account-outline',
};

export const RECORD_TYPES_IN_DISPLAY_ORDER = Object.keys(
  RECORD_ICONS,
) as RecordType[];

/** Returns a function that names a record, or returns undefined if no name is known. */
export function useRecordName() {
  const { localizeText, formatWallClock } = useFormatter();
  const { spotsById, speciesById, achievements } = useAppStore(
    'catalog',
    state => state,
  );
  const logs = useAppStore('records', state => state.records.diveLog);

  function findCatalogName(type: RecordType, id: string) {
    switch (type) {
      case 'seenSpecies':
        return speciesById.get(id)?.names;
      case 'achievementUnlock':
        return achievements.find(achievement => achievement.id === id)?.title;
      default:
        return spotsById.get(id)?.name;
    }
  }

  /** `record` is undefined if it is deleted. */
  return function getRecordName(
    type: RecordType,
    recordId: string,
    record: UserRecord | undefined,
  ): string | undefined {
    if (record && 'logId' in record) {
      return getRecordName('diveLog', record.logId, logs.get(record.logId));
    }
    if (record && 'spotName' in record) {
      const spot = spotsById.get(record.spotId);
      const spotName = spot ? localizeText(spot.name) : record.spotName;
      return `${spotName} · ${formatWallClock(record.dateTime, 'date')}`;
    }
    if (record && 'name' in record) {
      return record.name;
    }
    const catalogName = findCatalogName(type, recordId);
    return catalogName && localizeText(catalogName);
  };
}
