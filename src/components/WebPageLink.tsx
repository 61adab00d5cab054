import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/hooks/appContext';
import { activeLocale } from '@/locales/activeLocale';
import { showErrorToast } from '@/store/toastStore';
import { MenuLink } from './Menu';

const PAGE_ICONS = { privacy: 'shield-checkmark', rules: 'people', contact: 'mail' } as const;

/** A menu row that opens one of the server's public pages in the browser. */
export function WebPageLink({ page }: { page: keyof typeof PAGE_ICONS }): ReactElement {
  const { t } = useTranslation('profile');
  const { apiUrl } = useServices();
  const { language } = useStore(activeLocale);
  return (
    <MenuLink
      icon={PAGE_ICONS[page]}
      tone="textMuted"
      label={t(`about.${page}`)}
      onPress={() => openURL(`${apiUrl}/${page}?lang=${language}`).catch(showErrorToast)}
    />
  );
}
