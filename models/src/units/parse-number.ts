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

const COUNT = /^(\d+|\d{1,3}([,. ]\d{3})+)$/;

/** Parses a non-negative integer, in which a separator can only group thousands. */
export function parseCount(text: string): number | undefined {
  const normalizedText = text.normalize('NFKC').trim();
  return COUNT.test(normalizedText)
    ? Number(normalizedText.replace(/\D/g, ''))
    : undefined;
}
