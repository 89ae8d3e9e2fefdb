import { z } from 'zod';

export const LANGUAGES = ['en', 'ko', 'ja', 'zh'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

const translationSchema = z.string().min(1);

export const localizedTextSchema = z.object({
  en: translationSchema,
  ko: translationSchema.optional(),
  ja: translationSchema.optional(),
  zh: translationSchema.optional(),
});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Returns the translation for `language`, or English if it is missing. */
export function localizeText(text: LocalizedText, language: Language): string {
  return text[language] ?? text.en;
}
