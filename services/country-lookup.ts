// Loading this package indexes every border. Metro's inline requires defer that to the
// first call of `iso1A2Code`, so it must be referenced only inside a function.
import { iso1A2Code } from '@rapideditor/country-coder';
import type { Position } from '@sumbi/models/geo';

/** A country that was saved or chosen, and the spot's position at that time. */
export interface CountryChoice {
  countryCode: string | null;
  position: Position | null;
}

/** Returns null on the open ocean. Sea borders are coarse, so the result is only a default. */
export function findCountryCode({ lat, lon }: Position): string | null {
  // The default level gives US for Guam and NL for Bonaire.
  return iso1A2Code([lon, lat], { level: 'territory' });
}

/** Returns the country of a spot at `position`. `choice` applies until the spot crosses a border. */
export function resolveCountryCode(
  choice: CountryChoice,
  position: Position | null,
): string | null {
  if (!position) {
    return choice.countryCode;
  }
  const derivedCode = findCountryCode(position);
  if (!choice.position) {
    return choice.countryCode ?? derivedCode;
  }
  return derivedCode === findCountryCode(choice.position)
    ? choice.countryCode
    : derivedCode;
}
