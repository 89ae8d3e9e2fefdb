import { describe, expect, it } from 'vitest';
import { findCountryCode, resolveCountryCode } from './country-lookup';

const JEJU = { lat: 33.2264, lon: 126.5661 };
/** Malaysian, but inside the coarse sea border of the Philippines. */
const SIPADAN = { lat: 4.115, lon: 118.629 };

describe('findCountryCode', () => {
  it.each([
    ['Jeju', JEJU, 'KR'],
    ['Guam', { lat: 13.436, lon: 144.627 }, 'GU'],
    ['Bonaire', { lat: 12.21, lon: -68.32 }, 'BQ'],
    ['Fakarava', { lat: -16.51, lon: -145.46 }, 'PF'],
    ['Hawaii', { lat: 21.27, lon: -157.69 }, 'US'],
    ['Scapa Flow', { lat: 58.9, lon: -3.15 }, 'GB'],
    ['Marseille', { lat: 43.2, lon: 5.35 }, 'FR'],
    ['the open ocean', { lat: -40, lon: -130 }, null],
  ])('finds the country or region of %s', (_name, position, countryCode) => {
    expect(findCountryCode(position)).toBe(countryCode);
  });
});

describe('resolveCountryCode', () => {
  it('derives the country from the first position', () => {
    const choice = { countryCode: null, position: null };

    expect(resolveCountryCode(choice, JEJU)).toBe('KR');
  });

  it('keeps a country that was chosen before the position', () => {
    const choice = { countryCode: 'MY', position: null };

    expect(resolveCountryCode(choice, SIPADAN)).toBe('MY');
  });

  it('keeps a corrected country when the spot moves a little', () => {
    const choice = { countryCode: 'MY', position: SIPADAN };

    expect(resolveCountryCode(choice, { lat: 4.116, lon: 118.63 })).toBe('MY');
  });

  it('replaces the country when the spot crosses a border', () => {
    const choice = { countryCode: 'MY', position: SIPADAN };

    expect(resolveCountryCode(choice, JEJU)).toBe('KR');
  });
});
