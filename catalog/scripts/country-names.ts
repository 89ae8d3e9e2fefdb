import { LANGUAGES, type Language } from '@sumbi/models/language';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// CLDR's short English names for these two are the abbreviations "UK" and "US".
const LONG_ENGLISH_NAME_CODES = ['GB', 'US'];

function getCountryName(
  countryCode: string,
  language: Language,
): string | undefined {
  const style =
    language === 'en' && LONG_ENGLISH_NAME_CODES.includes(countryCode)
      ? 'long'
      : 'short';
  return new Intl.DisplayNames(language, {
    type: 'region',
    style,
    fallback: 'none',
  }).of(countryCode);
}

/** Excludes deprecated aliases such as SU, groupings such as EU, and private-use codes. */
function isCountryCode(code: string): boolean {
  const isCanonical = new Intl.Locale(`und-${code}`).region === code;
  return (
    isCanonical &&
    !['EU', 'EZ', 'QO', 'UN', 'XA', 'XB', 'ZZ'].includes(code) &&
    getCountryName(code, 'en') !== undefined
  );
}

/** Creates the table of country names, because Hermes has no `Intl.DisplayNames`. */
export function createCountryNames() {
  const countryCodes = LETTERS.flatMap(first =>
    LETTERS.map(second => first + second),
  ).filter(isCountryCode);
  return Object.fromEntries(
    countryCodes.map(code => [
      code,
      Object.fromEntries(
        LANGUAGES.map(language => [language, getCountryName(code, language)]),
      ),
    ]),
  );
}
