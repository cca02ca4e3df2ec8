import {z} from 'zod';

export const LANGUAGES = ['en', 'hi', 'mr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Each language under its own name, so that the picker is readable in any current language. */
export const LANGUAGE_NAMES: Record<Language, string> = {en: 'English', hi: 'हिंदी', mr: 'मराठी'};

export function getLocaleTag(language: Language): string {
  return `${language}-IN`;
}
