import type { Language } from '@wayfellow/core/languages';
import type { Catalog } from '@/locales/catalog';

interface PhoneLocale {
  /** A BCP 47 tag. */
  languageTag: string;
  /** The system's region setting, which can differ from the region in `languageTag`. */
  regionCode: string | null;
}

export interface Localization {
  /** The phone's current settings, in order of preference. */
  getLocales(): readonly [PhoneLocale, ...PhoneLocale[]];
  loadCatalog(language: Language): Catalog;
}
