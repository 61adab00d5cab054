// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE, type Language } from '@wayfellow/core/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { activeLocale, type Locale } from './activeLocale';
import type { Catalog } from './catalog';
import { catalog as englishCatalog, type english } from './en/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

const addedCatalogs = new Set([englishCatalog]);
let usesPushWording = false;

/** A private-use tag, which falls back to `language` for what it does not define. */
function getPushTag(language: Language): string {
  return `${language}-x-pushes`;
}

function addResources(tag: string, namespaces: Catalog['strings']): void {
  for (const [namespace, strings] of Object.entries(namespaces))
    i18next.addResourceBundle(tag, namespace, strings);
}

/** Renders every component that calls `useTranslation` again. */
function switchResources(language: Language): void {
  void i18next.changeLanguage(usesPushWording ? getPushTag(language) : language);
}

export function activateLocale(locale: Locale, catalog: Catalog): void {
  if (!addedCatalogs.has(catalog)) {
    addedCatalogs.add(catalog);
    addResources(locale.language, catalog.strings);
    addResources(getPushTag(locale.language), catalog.pushWording);
  }
  switchResources(locale.language);
  activeLocale.setState(locale);
}

export function setPushWording(isEnabled: boolean): void {
  if (usesPushWording === isEnabled) return;
  usesPushWording = isEnabled;
  switchResources(activeLocale.getState().language);
}

void i18next.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  resources: {
    [DEFAULT_LANGUAGE]: { ...englishCatalog.strings },
    [getPushTag(DEFAULT_LANGUAGE)]: { ...englishCatalog.pushWording },
  },
  initAsync: false,
  // React Native renders strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
