import { DEFAULT_LANGUAGE } from '@wayfellow/core/languages';
import { combineSubscriptions } from '@/lib/listeners';
import { activeLocale } from '@/locales/activeLocale';
import type { ClientServices, Unsubscribe } from '@/services/clientServices';
import type { Account } from './account';

/** Keeps the account's `locale`, which mail uses, equal to the language of the phone in use. */
export function startLanguageReport(
  { foreground, network }: ClientServices,
  { profile }: Account,
): Unsubscribe {
  function reportLanguage(): void {
    const { language } = activeLocale.getState();
    const reportedLanguage = profile.store.getState().locale ?? DEFAULT_LANGUAGE;
    if (language === reportedLanguage || !foreground.isActive()) return;
    // A failed report is repeated at the next of the events below.
    profile.updateField('locale', language).catch(() => undefined);
  }

  reportLanguage();
  return combineSubscriptions([
    activeLocale.subscribe(reportLanguage),
    foreground.subscribe(reportLanguage),
    network.subscribe((isOnline) => isOnline && reportLanguage()),
  ]);
}
