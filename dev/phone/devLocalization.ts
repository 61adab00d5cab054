import { getLocales } from 'expo-localization';
import { loadBundledCatalog } from '@/locales/loadBundledCatalog';
import type { Localization } from '@/services/localization';
import { PSEUDO_LOCALE, toPseudoCatalog } from '../pseudoLocale';

export const devLocalization: Localization = {
  getLocales,
  loadCatalog(language) {
    const catalog = loadBundledCatalog(language);
    return getLocales()[0].languageTag === PSEUDO_LOCALE ? toPseudoCatalog(catalog) : catalog;
  },
};
