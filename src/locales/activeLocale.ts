import { DEFAULT_LANGUAGE, type Language } from '@wayfellow/core/languages';
import { createStore } from 'zustand/vanilla';

export interface Locale {
  language: Language;
  /** The BCP 47 tag for dates and numbers: `language` with the phone's region. */
  formatTag: string;
}

/** Written only by `activateLocale`. */
export const activeLocale = createStore<Locale>(() => ({
  language: DEFAULT_LANGUAGE,
  formatTag: DEFAULT_LANGUAGE,
}));
