import { useTranslation } from 'react-i18next';
import { useLiveSessionState } from '@/hooks/useLiveSession';

export function useLiveButtonLabel(): string {
  const { t } = useTranslation('challenges');
  const hasSession = useLiveSessionState((state) => state.session !== null);
  return t(hasSession ? 'openLive' : 'startLive');
}
