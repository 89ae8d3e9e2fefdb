import type { Language } from '@sumbi/models/language';
import { createInstance, type i18n } from 'i18next';
import { en } from './resources/en';
import { ja } from './resources/ja';
import { ko } from './resources/ko';
import { zh } from './resources/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language in its own words. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ko: '한국어',
  ja: '日本語',
  zh: '简体中文',
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      ko: { translation: ko },
      ja: { translation: ja },
      zh: { translation: zh },
    },
    initAsync: false,
    // React Native renders strings as text, so there is no HTML to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
