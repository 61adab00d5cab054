import { useQueryClient } from '@tanstack/react-query';
import { seasonRoutes, type Season } from '@wayfellow/core/contracts/seasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { goBack } from '@/components/PageFrame';
import { useGroup } from '@/features/groups/queries';
import { useAccount } from '@/lib/appContext';
import { showToast } from '@/store/toastStore';
import { getSeasonsQueryOptions } from './queries';

/** Renders nothing for anyone but the group's owner. */
export function CancelSeasonButton({ season }: { season: Season }): ReactElement | null {
  const { t } = useTranslation('seasons');
  const { api } = useAccount();
  const queryClient = useQueryClient();
  const isOwner = useGroup(season.groupId)?.role === 'owner';
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isOwner) return null;

  async function cancelSeason(): Promise<void> {
    await api.call(seasonRoutes.cancelSeason, { params: { id: season.id } });
    const { queryKey } = getSeasonsQueryOptions(api, season.groupId);
    await queryClient.invalidateQueries({ queryKey });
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
          onConfirm={cancelSeason}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
