import { useQueryClient } from '@tanstack/react-query';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import {
  getTrailEndpoints,
  getTrailLengthM,
  type TrailKey,
} from '@wayfellow/core/motivation/trailCatalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount, useUser } from '@/lib/appContext';
import { formatDistance } from '@/lib/format';
import { getTrailQueryKey, useTrailState } from '../queries';

interface StartTrailSheetProps {
  groupId: string;
  trailKey: TrailKey;
  onStarted?(): void;
  onClose(): void;
}

export function StartTrailSheet({
  groupId,
  trailKey,
  onStarted,
  onClose,
}: StartTrailSheetProps): ReactElement {
  const { t } = useTranslation('motivation');
  const { api } = useAccount();
  const { units } = useUser();
  const queryClient = useQueryClient();
  const currentTrail = useTrailState(groupId).data?.trail;

  async function startTrail(): Promise<void> {
    const input = { params: { id: groupId }, body: { trailKey } };
    const state = await api.call(motivationRoutes.startTrail, input);
    queryClient.setQueryData(getTrailQueryKey(groupId), state);
    onStarted?.();
  }

  return (
    <ConfirmSheet
      title={t(`trails.${trailKey}.name`)}
      message={t('picker.confirm', {
        ...getTrailEndpoints(trailKey),
        distance: formatDistance(getTrailLengthM(trailKey), units, 0),
      })}
      confirmLabel={t('picker.start')}
      onConfirm={startTrail}
      onClose={onClose}
    >
      {currentTrail?.finishedDate === null && currentTrail.walkedM > 0 && (
        <Callout
          icon="alert-circle"
          message={t('picker.replaceWarning', {
            name: t(`trails.${currentTrail.trailKey}.name`),
            distance: formatDistance(currentTrail.walkedM, units),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
