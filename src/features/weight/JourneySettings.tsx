import { useQueryClient } from '@tanstack/react-query';
import { weightRoutes, type Goal, type Journey } from '@wayfellow/core/contracts/weight';
import { isGoalLocked, toGoalGrams } from '@wayfellow/core/weight/goal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { goBack } from '@/components/PageFrame';
import { Section } from '@/components/Section';
import { NoticeSwitch } from '@/features/notices/NoticeSwitch';
import { useAccount } from '@/lib/appContext';
import { showErrorToast, showToast } from '@/store/toastStore';
import { GoalSheet } from './GoalSheet';
import { updateCachedJourney, useSetRanking } from './queries';
import { discardJourneyWrites } from './queuedWeighIns';
import { UnrankedSwitch } from './UnrankedSwitch';

interface JourneySettingsProps {
  journey: Journey;
  goal: Goal;
  isFinal: boolean;
}

export function JourneySettings({ journey, goal, isFinal }: JourneySettingsProps): ReactElement {
  const { t } = useTranslation('weight');
  const { api, queue } = useAccount();
  const queryClient = useQueryClient();
  const { seasonId, today } = journey;
  const ranking = useSetRanking(seasonId);
  const [openSheet, setOpenSheet] = useState<'goal' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isMember = journey.group !== null;
  const hasEnded = today > journey.endDate;
  const isLocked = isGoalLocked(goal.firstWeighInDate, today);

  async function leaveJourney(): Promise<void> {
    await api.call(weightRoutes.leaveJourney, { params: { id: seasonId } });
    await discardJourneyWrites(queue, seasonId);
    goBack();
    updateCachedJourney(queryClient, seasonId, () => ({ goal: null, weighIns: [] }));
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
          onConfirm={leaveJourney}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
