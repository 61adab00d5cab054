import type { Season } from '@wayfellow/core/contracts/seasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { goBack } from '@/components/PageFrame';
import { useAccount } from '@/hooks/appContext';
import { useGroup } from '@/hooks/queries';
import { cancelSeason } from '@/queries/seasons';
import { showToast } from '@/store/toastStore';

/** Renders nothing for anyone but the group's owner. */
export function CancelSeasonButton({ season }: { season: Season }): ReactElement | null {
  const { t } = useTranslation('seasons');
  const account = useAccount();
  const isOwner = useGroup(season.groupId)?.role === 'owner';
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isOwner) return null;

  async function confirmCancellation(): Promise<void> {
    await cancelSeason(account, season);
    showToast(t('cancel.done'));
    goBack();
  }

  return (
    <>
      <Button
        label={t('cancel.action')}
        variant="tinted"
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('cancel.title')}
          message={t('cancel.message')}
          confirmLabel={t('cancel.confirm')}
          isDestructive
          onConfirm={confirmCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
