import type { NumberedDive } from '@sumbi/models/logbook';
import { selectNumberedDives } from '../../stores/numbered-dives';
import { useAppStore } from '../common';

/** The user's dives, from oldest to newest. */
export function useNumberedDives(): readonly NumberedDive[] {
  return useAppStore('records', selectNumberedDives);
}
