import type { Spot } from '@sumbi/models/catalog';
import type { ExportedDive } from '@sumbi/models/export';
import { selectNumberedDives } from './numbered-dives';
import type { RecordsState } from './records-store';

export function selectExportedDives(
  state: RecordsState,
  spotsById: ReadonlyMap<string, Spot>,
): ExportedDive[] {
  return selectNumberedDives(state).map(dive => {
    const { spotId } = dive.log;
    const spot = spotsById.get(spotId) ?? state.records.mySpot.get(spotId);
    return { ...dive, lat: spot?.lat ?? null, lon: spot?.lon ?? null };
  });
}
