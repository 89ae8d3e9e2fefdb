import { escape, round } from 'es-toolkit';

/** Enough for a tank's litres in cubic metres, and for coordinates. */
const DECIMAL_COUNT = 8;

/** XML 1.0 cannot represent these characters, even as references. */
const FORBIDDEN_CHARACTER_PATTERN = /[^\t\n\r -\uFFFD]/g;

/** Formats an element with text, or nothing for null. */
export function formatValue(
  name: string,
  value: string | number | null,
): string {
  if (value === null) {
    return '';
  }
  const text =
    typeof value === 'number'
      ? round(value, DECIMAL_COUNT)
      : escape(value)
          .replace(FORBIDDEN_CHARACTER_PATTERN, '')
          // A parser converts a literal CR to LF.
          .replaceAll('\r', '&#13;');
  return `<${name}>${text}</${name}>`;
}

/** Formats an element with `children`, which are XML, or nothing if they are all empty. `id` is not escaped. */
export function formatElement(
  name: string,
  children: string[],
  id?: string,
): string {
  const content = children.join('');
  const idAttribute = id ? ` id="${id}"` : '';
  return content && `<${name}${idAttribute}>${content}</${name}>\n`;
}
