import { useMutation } from '@tanstack/react-query';
import type { Goal, Journey } from '@wayfellow/core/contracts/weight';
import { isGoalLocked, toGoalGrams } from '@wayfellow/core/weight/goal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { NoticeSwitch } from '@/components/NoticeSwitch';
import { goBack } from '@/components/PageFrame';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { leaveJourney, setRanking } from '@/queries/journeys';
import { showErrorToast, showToast } from '@/store/toastStore';
import { GoalSheet } from './GoalSheet';
import { discardJourneyWrites } from './queuedWeighIns';
import { UnrankedSwitch } from './UnrankedSwitch';

interface JourneySettingsProps {
  journey: Journey;
  goal: Goal;
  isFinal: boolean;
}

export function JourneySettings({ journey, goal, isFinal }: JourneySettingsProps): ReactElement {
  const { t } = useTranslation('weight');
  const account = useAccount();
  const { seasonId, today } = journey;
  const ranking = useMutation({
    mutationFn: (isRanked: boolean) => setRanking(account, seasonId, isRanked),
  });
  const [openSheet, setOpenSheet] = useState<'goal' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isMember = journey.group !== null;
  const hasEnded = today > journey.endDate;
  const isLocked = isGoalLocked(goal.firstWeighInDate, today);

  async function confirmLeaving(): Promise<void> {
    await leaveJourney(account, seasonId);
    goBack();
    await discardJourneyWrites(account.queue, seasonId);
    showToast(t('settings.left'));
  }

  return (
    <Section title={t('settings.title')} index={3}>
      <MenuGroup>
        {isMember && !isFinal && (
          <UnrankedSwitch
            isRanked={ranking.isPending ? ranking.variables : goal.isRanked}
            onChange={(isRanked) => ranking.mutate(isRanked, { onError: showErrorToast })}
          />
        )}
        {!hasEnded && <NoticeSwitch kind="weighInReminder" />}
        {isMember && !hasEnded && !isLocked && (
          <MenuLink
            icon="flag"
            tone="private"
            label={t('settings.changeGoal')}
            onPress={() => setOpenSheet('goal')}
          />
        )}
        {!hasEnded && isLocked && (
          <MenuRow
            icon="flag"
            tone="private"
            label={t('settings.goalLocked')}
            detail={t('settings.goalLockedDetail')}
          />
        )}
        <MenuLink
          icon="trash"
          tone="danger"
          label={t('settings.leave')}
          onPress={() => setOpenSheet('leave')}
        />
      </MenuGroup>
      {openSheet === 'goal' && (
        <GoalSheet journey={journey} goal={toGoalGrams(goal)} onClose={closeSheet} />
      )}
      {openSheet === 'leave' && (
        <ConfirmSheet
          title={t('settings.leaveTitle')}
          message={t('settings.leaveMessage')}
          confirmLabel={t('settings.leaveConfirm')}
          isDestructive
          onConfirm={confirmLeaving}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
