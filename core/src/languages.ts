/**
 * The texts of each language that are needed while another is active. Its catalogues are in
 * `src/locales` and `server/src/locales`.
 */
export const LANGUAGE_TEXTS = {
  en: { name: 'English', deletedMember: 'Deleted member' },
  es: { name: 'Español', deletedMember: 'Miembro eliminado' },
  de: { name: 'Deutsch', deletedMember: 'Gelöschtes Mitglied' },
} as const;

export type Language = keyof typeof LANGUAGE_TEXTS;

export const LANGUAGES = Object.keys(LANGUAGE_TEXTS) as Language[];

export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** The first supported language of `languageTags`, which are BCP 47 tags in order of preference. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const codes = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return codes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}
