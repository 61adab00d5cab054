import type { Journey } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { getSeasonStatus } from '@wayfellow/core/seasons';
import { isJourneyDate } from '@wayfellow/core/weight/goal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WeighInChange } from '@/client/queue/weightWrites';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuSwitch } from '@/components/Menu';
import { goBack } from '@/components/PageFrame';
import { useAccount } from '@/hooks/appContext';
import { useJourneyList } from '@/hooks/queries';
import { leaveJourney } from '@/queries/journeys';
import { showToast } from '@/store/toastStore';
import { discardWeighInWrites } from './queuedWeighIns';

interface LeaveJourneySheetProps {
  journey: Journey;
  joinedDate: IsoDate;
  onClose(): void;
}

export function LeaveJourneySheet({
  journey,
  joinedDate,
  onClose,
}: LeaveJourneySheetProps): ReactElement {
  const { t } = useTranslation('weight');
  const account = useAccount();
  const otherJourneys = (useJourneyList().data ?? []).filter(
    ({ seasonId }) => seasonId !== journey.seasonId,
  );
  const [keepWeighIns, setKeepWeighIns] = useState(false);

  function isOnlyForJourney({ seasonId, date }: WeighInChange): boolean {
    if (seasonId !== undefined) return seasonId === journey.seasonId;
    return (
      isJourneyDate({ ...journey, joinedDate }, date) &&
      otherJourneys.every((other) => getSeasonStatus(other, date) !== 'active')
    );
  }

  async function confirmLeaving(): Promise<void> {
    await leaveJourney(account, journey.seasonId, { keepWeighIns });
    goBack();
    if (!keepWeighIns) await discardWeighInWrites(account.queue, isOnlyForJourney);
    showToast(t('settings.left'));
  }

  return (
    <ConfirmSheet
      title={t('settings.leaveTitle')}
      message={t('settings.leaveMessage')}
      confirmLabel={t('settings.leaveConfirm')}
      isDestructive
      onConfirm={confirmLeaving}
      onClose={onClose}
    >
      <MenuSwitch
        label={t('settings.keepWeighIns')}
        detail={t('settings.keepWeighInsDetail')}
        isOn={keepWeighIns}
        onChange={setKeepWeighIns}
      />
    </ConfirmSheet>
  );
}
