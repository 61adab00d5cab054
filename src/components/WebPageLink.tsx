import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/appContext';
import { showErrorToast } from '@/store/toastStore';
import { MenuLink } from './Menu';

const PAGE_ICONS = { privacy: 'shield-checkmark', rules: 'people', contact: 'mail' } as const;

/** A menu row that opens one of the server's public pages in the browser. */
export function WebPageLink({ page }: { page: keyof typeof PAGE_ICONS }): ReactElement {
  const { t } = useTranslation('profile');
  const { apiUrl } = useServices();
  return (
    <MenuLink
      icon={PAGE_ICONS[page]}
      tone="textMuted"
      label={t(`about.${page}`)}
      onPress={() => openURL(`${apiUrl}/${page}`).catch(showErrorToast)}
    />
  );
}
