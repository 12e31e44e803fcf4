export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export function phoneLanguage(): Language {
  const {locale} = Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('hi') ? 'hi' : 'en';
}
