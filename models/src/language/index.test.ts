import { expect, test } from 'vitest';
import { localizeText } from '.';

test('returns the translation of the requested language', () => {
  expect(localizeText({ en: 'Munseom', ko: '문섬' }, 'ko')).toBe('문섬');
});

test('falls back to English when the translation is missing', () => {
  expect(localizeText({ en: 'Munseom', ko: '문섬' }, 'ja')).toBe('Munseom');
});
