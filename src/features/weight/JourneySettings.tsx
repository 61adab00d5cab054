import { useMutation } from '@tanstack/react-query';
import type { Goal, Journey } from '@wayfellow/core/contracts/weight';
import { isGoalLocked, toGoalGrams } from '@wayfellow/core/weight/goal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuGroup, MenuLink, MenuRow, MenuSwitch } from '@/components/Menu';
import { NoticeSwitch } from '@/components/NoticeSwitch';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { setRanking } from '@/queries/journeys';
import { showErrorToast } from '@/store/toastStore';
import { GoalSheet } from './GoalSheet';
import { LeaveJourneySheet } from './LeaveJourneySheet';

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
  const [openSheet, setOpenSheet] = useState<'goal' | 'leave' | 'ranking' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isMember = journey.group !== null;
  const hasEnded = today > journey.endDate;
  const isLocked = isGoalLocked(goal.firstWeighInDate, today);

  return (
    <Section title={t('settings.title')} index={3}>
      <MenuGroup>
        {isMember && !isFinal && (
          <MenuSwitch
            icon="eye-off"
            tone="private"
            label={t('settings.unranked')}
            detail={t('settings.unrankedDetail')}
            isOn={!(ranking.isPending ? ranking.variables : goal.isRanked)}
            onChange={(isUnranked) =>
              isUnranked
                ? ranking.mutate(false, { onError: showErrorToast })
                : setOpenSheet('ranking')
            }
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
        <LeaveJourneySheet journey={journey} joinedDate={goal.joinedDate} onClose={closeSheet} />
      )}
      {openSheet === 'ranking' && (
        <ConfirmSheet
          title={t('settings.rankTitle')}
          message={t('join.ranked')}
          confirmLabel={t('settings.rankConfirm')}
          onConfirm={() => ranking.mutateAsync(true)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
