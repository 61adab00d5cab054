import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en/index';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: english },
  initAsync: false,
  // React Native renders strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
