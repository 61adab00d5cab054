import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/appContext';
import { subscribeToCheers } from '@/queries/motivation';
import { showToast } from '@/store/toastStore';

export function useCheerToasts(): void {
  const { t } = useTranslation('motivation');
  const account = useAccount();
  useEffect(
    () =>
      subscribeToCheers(account, ({ displayName }) =>
        showToast(t('cheers.received', { names: displayName })),
      ),
    [account, t],
  );
}
