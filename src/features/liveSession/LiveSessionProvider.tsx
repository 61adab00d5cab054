import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAccount, useServices } from '@/lib/appContext';
import { showErrorToast } from '@/store/toastStore';
import { SessionControllerContext } from './liveSessionContext';
import { createSessionController } from './sessionController';

/** Keeps a session running whatever screen is open. Signing out unmounts it, which stops the sensors. */
export function LiveSessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('liveSession');
  const services = useServices();
  const account = useAccount();
  const [controller] = useState(() => {
    const notification = { title: t('notification.title'), body: t('notification.body') };
    return createSessionController({ services, account, notification });
  });

  useEffect(() => controller.open(), [controller]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') controller.refreshAccess().catch(showErrorToast);
    });
    return () => subscription.remove();
  }, [controller]);

  return <SessionControllerContext value={controller}>{children}</SessionControllerContext>;
}
