import type { Language } from '@sumbi/models/language';

export interface Variant {
  language: Language;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  textScale: number;
}

const SMALL_PHONE = {
  viewport: { width: 360, height: 640 },
  insets: { top: 24, bottom: 0 },
};
const MEDIUM_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 36, bottom: 20 },
};
const LARGE_PHONE = {
  viewport: { width: 430, height: 932 },
  insets: { top: 48, bottom: 28 },
};

/** Together these cover the four languages, both themes, the size range and large text. */
export const VARIANTS: Record<string, Variant> = {
  en: { language: 'en', colorScheme: 'light', textScale: 1, ...MEDIUM_PHONE },
  'ko-dark': {
    language: 'ko',
    colorScheme: 'dark',
    textScale: 1,
    ...MEDIUM_PHONE,
  },
  'ja-small': {
    language: 'ja',
    colorScheme: 'light',
    textScale: 1,
    ...SMALL_PHONE,
  },
  'zh-dark-large': {
    language: 'zh',
    colorScheme: 'dark',
    textScale: 1,
    ...LARGE_PHONE,
  },
  'en-small-130': {
    language: 'en',
    colorScheme: 'light',
    textScale: 1.3,
    ...SMALL_PHONE,
  },
};
