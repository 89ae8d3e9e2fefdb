/**
 * Matches text that a spreadsheet would evaluate as a formula, or convert to a number or a
 * date, such as the suit "5/3". Leading apostrophes match too, so that escaping is reversible.
 */
const CONVERTIBLE_TEXT_PATTERN = /^'*([=+\-@＝＋－＠\t\r]|\d[\d .,:/%e-]*$)/i;

export function escapeSpreadsheetText(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeSpreadsheetText(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? text.replace(/^'/, '') : text;
}
