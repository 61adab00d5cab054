import {
  getTrailEndpoints,
  getTrailLengthM,
  type TrailKey,
} from '@wayfellow/core/motivation/trailCatalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAccount, useUser } from '@/hooks/appContext';
import { useTrailState } from '@/hooks/queries';
import { formatDistance, formatWaypoint } from '@/lib/format';
import { startTrail } from '@/queries/motivation';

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
  const account = useAccount();
  const { distanceUnits } = useUser();
  const currentTrail = useTrailState(groupId).data?.trail;
  const { start, end } = getTrailEndpoints(trailKey);

  async function confirmTrail(): Promise<void> {
    await startTrail(account, groupId, trailKey);
    onStarted?.();
  }

  return (
    <ConfirmSheet
      title={t(`trails.${trailKey}.name`)}
      message={t('picker.confirm', {
        start: formatWaypoint(start),
        end: formatWaypoint(end),
        distance: formatDistance(getTrailLengthM(trailKey), distanceUnits, 0),
      })}
      confirmLabel={t('picker.start')}
      onConfirm={confirmTrail}
      onClose={onClose}
    >
      {currentTrail?.finishedDate === null && currentTrail.walkedM > 0 && (
        <Callout
          icon="alert-circle"
          message={t('picker.replaceWarning', {
            name: t(`trails.${currentTrail.trailKey}.name`),
            distance: formatDistance(currentTrail.walkedM, distanceUnits),
          })}
        />
      )}
    </ConfirmSheet>
  );
}
