import type { LocalizedText } from '@sumbi/models/language';
import countryNamesTable from '../catalog/build/country-names.json';

/** Short names by ISO 3166-1 alpha-2 code, generated from CLDR by the catalogue build. */
export const COUNTRY_NAMES: Record<string, LocalizedText> = countryNamesTable;
