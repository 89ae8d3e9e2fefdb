import type { Achievement } from '@sumbi/models/catalog';
import type { RegionFile, SpeciesEntry, SpotEntry } from './file-schemas';

/** Identifies an entry in error messages. `file` is relative to the catalogue directory. */
export interface EntryLocation {
  file: string;
  id: string;
}

export type SourceRegion = Omit<RegionFile, 'spots'> & EntryLocation;
export type SourceSpot = SpotEntry & EntryLocation & { region: SourceRegion };
export type SourceSpecies = SpeciesEntry & EntryLocation;

/** The parsed content of a catalogue directory. */
export interface CatalogSource {
  directory: string;
  regions: SourceRegion[];
  spots: SourceSpot[];
  species: SourceSpecies[];
  achievements: (Achievement & EntryLocation)[];
}

export function formatEntryError(
  entry: EntryLocation,
  field: string,
  message: string,
): string {
  return `${entry.file}: ${entry.id}: ${field}: ${message}`;
}
