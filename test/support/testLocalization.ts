import type { Language } from '@wayfellow/core/languages';
import type { Catalog } from '@/locales/catalog';
import { catalog as germanCatalog } from '@/locales/de/index';
import { catalog as englishCatalog } from '@/locales/en/index';
import { catalog as spanishCatalog } from '@/locales/es/index';
import { activateLocale } from '@/locales/setUpTranslations';
import type { Localization } from '@/services/localization';

// Jest and Vitest lack Metro's `require.context`.
const TRANSLATED_CATALOGS: Partial<Record<Language, Catalog>> = {
  es: spanishCatalog,
  de: germanCatalog,
};

function loadCatalog(language: Language): Catalog {
  return TRANSLATED_CATALOGS[language] ?? englishCatalog;
}

/** A phone with these tags in order of preference. The first one gives its region. */
export function createTestLocalization(firstTag = 'en-US', ...otherTags: string[]): Localization {
  const regionCode = firstTag.split('-')[1] ?? null;
  return {
    getLocales: () => [
      { languageTag: firstTag, regionCode },
      ...otherTags.map((languageTag) => ({ languageTag, regionCode })),
    ],
    loadCatalog,
  };
}

/** For a test that has no client. */
export function activateTestLocale(formatTag: `${Language}-${string}`) {
  const language = formatTag.split('-')[0] as Language;
  activateLocale({ language, formatTag }, loadCatalog(language));
}
