import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { showErrorToast, showToast } from '@/store/toastStore';

export function copyText(text: string): Promise<void> {
  return setStringAsync(text).then(() => showToast(t('feed:menu.copied')), showErrorToast);
}
