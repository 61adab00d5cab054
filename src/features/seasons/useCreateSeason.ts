import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { NewSeason, Season } from '@wayfellow/core/contracts/seasons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useServices } from '@/hooks/appContext';
import { formatDate } from '@/lib/format';
import { createSeason } from '@/queries/seasons';
import { showToast } from '@/store/toastStore';

export function useCreateSeason(groupId: string): UseMutationResult<Season, Error, NewSeason> {
  const { t } = useTranslation('seasons');
  const account = useAccount();
  // One id for every attempt, so that a retry after a lost response makes no second season.
  const [id] = useState(useServices().createId);
  return useMutation({
    mutationFn: (newSeason) => createSeason(account, groupId, { ...newSeason, id }),
    onSuccess: ({ type, startDate }) =>
      showToast(
        t('create.done', { type: t(`types.${type}`), date: formatDate(startDate, 'short') }),
      ),
  });
}
