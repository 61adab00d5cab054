import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/appContext';
import { showErrorToast } from '@/store/toastStore';
import { Button } from './Button';
import { Callout } from './Callout';

/** Tells the member that unsent data was quarantined, until they dismiss it. */
export function UnreadableDataCallout(): ReactElement | null {
  const { t } = useTranslation();
  const { unsentStorage } = useAccount();
  const kinds = useStore(unsentStorage.unreadableKinds);
  if (kinds.length === 0) return null;
  return (
    <Callout
      icon="alert-circle"
      tone="danger"
      title={t('unreadableData.title')}
      message={kinds.map((kind) => t(`unreadableData.${kind}`)).join('\n')}
    >
      <Button
        label={t('unreadableData.dismiss')}
        tone="danger"
        isCompact
        onPress={() => unsentStorage.acknowledgeUnreadable().catch(showErrorToast)}
      />
    </Callout>
  );
}
