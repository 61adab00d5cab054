import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en/index';
import { englishWithPushes } from './en/pushWording';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

/** A private-use tag, which falls back to `en` for what it does not define. */
const PUSH_LANGUAGE = 'en-x-pushes';

export function setPushWording(isEnabled: boolean): void {
  const language = isEnabled ? PUSH_LANGUAGE : 'en';
  if (i18next.language !== language) void i18next.changeLanguage(language);
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: english, [PUSH_LANGUAGE]: englishWithPushes },
  initAsync: false,
  // React Native renders strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
