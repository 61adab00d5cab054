import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from '@/store/toastStore';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast(t('linkFailed', { ns: 'onboarding' }), true));
}
