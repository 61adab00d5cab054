import type { Group } from '@wayfellow/core/contracts/groups';
import type { Challenge, Challenges } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Meter } from '@/components/Meter';
import { useChallengeText } from '@/hooks/useChallengeText';
import { formatPoints } from '@/lib/format';
import { space } from '@/theme';
import { DailySummary } from './DailySummary';

function WeekMeter({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation('challenges');
  const { summary, value, ofTarget } = useChallengeText(challenge);
  return (
    <Column accessible role="img" aria-label={summary} gap={space.x2}>
      <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
        <AppText variant="noteStrong" tone="onAccent">
          {t('thisWeek')}
        </AppText>
        <AppText variant="note" tone="onAccent">
          {t('valueOfTarget', { value, ofTarget })}
        </AppText>
      </Row>
      <Meter fraction={challenge.verifiedValue / challenge.target} tone="onAccent" />
    </Column>
  );
}

/** The Groups tab's hero card: today's ring, points and streak, and the week. */
export function TodayHero({
  group,
  challenges,
}: {
  group: Group;
  challenges: Challenges;
}): ReactElement {
  const { t } = useTranslation('challenges');
  return (
    <HeroCard tone={challenges.daily.status === 'completed' ? 'done' : 'accent'}>
      <DailySummary
        challenges={challenges}
        eyebrow={t('todayIn', { group: group.name })}
        fact={{ icon: 'star', label: formatPoints(challenges.points.total) }}
      />
      <WeekMeter challenge={challenges.weekly} />
    </HeroCard>
  );
}
