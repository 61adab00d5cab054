import { LANGUAGES, selectLanguage } from '@wayfellow/core/languages';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { createPersistedStore } from '@/lib/persistedStore';
import { createStoredValue } from '@/lib/storedValue';
import { activeLocale } from '@/locales/activeLocale';
import { activateLocale } from '@/locales/setUpTranslations';
import type { ClientServices } from '@/services/clientServices';

const settingSchema = z.object({
  /** Null follows the phone. */
  language: z.enum(LANGUAGES).nullable(),
});

export interface LanguageSetting {
  store: StoreApi<z.infer<typeof settingSchema>>;
  /** Reads the stored choice and applies it. */
  restore(): Promise<void>;
  /** Applies a change of the phone's language or region. */
  refresh(): void;
}

export function createLanguageSetting(services: ClientServices): LanguageSetting {
  const { storage, localization, foreground } = services;
  const store = createPersistedStore(
    createStoredValue(storage, 'language', { schema: settingSchema }),
    { language: null },
  );

  function applySetting(): void {
    const phoneLocales = localization.getLocales();
    const language =
      store.getState().language ??
      selectLanguage(phoneLocales.map(({ languageTag }) => languageTag));
    const [{ regionCode }] = phoneLocales;
    const formatTag = regionCode ? `${language}-${regionCode}` : language;
    if (formatTag !== activeLocale.getState().formatTag)
      activateLocale({ language, formatTag }, localization.loadCatalog(language));
  }

  store.subscribe(applySetting);
  // Android keeps the app running while its settings change.
  foreground.subscribe((isActive) => isActive && store.persist.hasHydrated() && applySetting());

  return {
    store,
    async restore() {
      await store.persist.rehydrate();
      applySetting();
    },
    refresh: applySetting,
  };
}
