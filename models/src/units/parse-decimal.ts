const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a number as keyboards type it: with a decimal point or comma, in half-
 * or full-width characters. Returns undefined for any other text.
 */
export function parseDecimal(text: string): number | undefined {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .replace(/^[−ー]/, '-')
    .replace(/[,。]/g, '.');
  return DECIMAL.test(normalizedText) ? Number(normalizedText) : undefined;
}
