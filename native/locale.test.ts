import { expect, jest, test } from '@jest/globals';
import { NativeModules } from 'react-native';
import { getDeviceLocale } from './locale';

jest.mock('react-native-localize', () => {
  require('react-native').NativeModules.RNLocalize = {
    getLocales: jest.fn(),
    getCountry: () => 'GB',
    uses24HourClock: () => false,
    usesMetricSystem: () => true,
  };
  return jest.requireActual('react-native-localize');
});

function setPreferredLanguages(languageTags: string[]) {
  NativeModules.RNLocalize.getLocales.mockReturnValue(
    languageTags.map(languageTag => {
      const { language, script, region } = new Intl.Locale(languageTag);
      return {
        languageTag,
        languageCode: language,
        scriptCode: script,
        countryCode: region,
        isRTL: false,
      };
    }),
  );
}

test.each([
  [['ko-KR'], 'ko'],
  [['zh-Hans-CN'], 'zh'],
  [['zh-Hant-TW'], 'zh'],
  [['fr-FR', 'ja-JP'], 'ja'],
  [['fr-FR'], 'en'],
])('the preferences %j select %s', (languageTags, expectedLanguage) => {
  setPreferredLanguages(languageTags);
  expect(getDeviceLocale().language).toBe(expectedLanguage);
});

test('the regional settings are independent of the language', () => {
  setPreferredLanguages(['ko-KR']);
  expect(getDeviceLocale()).toEqual({
    language: 'ko',
    countryCode: 'GB',
    uses24HourClock: false,
    usesMetricSystem: true,
  });
});
