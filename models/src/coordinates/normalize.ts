/** Applied before NFKC, which would turn these into letters and combining marks. */
const LOOKALIKE_SYMBOLS: [RegExp, string][] = [
  [/[º˚]/g, '°'],
  [/´/g, "'"],
];

const EQUIVALENT_SYMBOLS: [RegExp, string][] = [
  [/北緯|北纬|북위/g, 'N'],
  [/南緯|南纬|남위/g, 'S'],
  [/東経|東經|东经|동경/g, 'E'],
  [/西経|西經|西经|서경/g, 'W'],
  [/[度도]/g, '°'],
  [/[′’‘`分분]/g, "'"],
  [/''|[”“秒초]/g, '"'],
  [/[−–ー]/g, '-'],
  [/。/g, '.'],
  [/[、;/]/g, ', '],
  [/[\s()[\]\p{Cf}]+/gu, ' '],
];

function replaceSymbols(text: string, symbols: [RegExp, string][]): string {
  return symbols.reduce(
    (result, [pattern, symbol]) => result.replace(pattern, symbol),
    text,
  );
}

/** Reduces the notations of keyboards, map apps and charts to ASCII digits, `°'"`, `NSEW` and single spaces. */
export function normalizeCoordinates(text: string): string {
  const upperCaseText = replaceSymbols(text, LOOKALIKE_SYMBOLS)
    .normalize('NFKC')
    .toUpperCase();
  const normalizedText = replaceSymbols(
    upperCaseText,
    EQUIVALENT_SYMBOLS,
  ).trim();
  // In the nautical form 33-13.5N, the hyphen separates the parts and is not a sign.
  return /[NSEW]/.test(normalizedText)
    ? normalizedText.replace(/(\d)-(?=\d)/g, '$1:')
    : normalizedText;
}
