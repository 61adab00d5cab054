import type { Challenges } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useChallengeCelebration } from '@/hooks/useChallengeCelebration';
import { useChallengeText } from '@/hooks/useChallengeText';
import { space } from '@/theme';
import { DailyProgress } from './DailyProgress';
import { openReceipt } from './navigation';

interface Fact {
  icon: IconName;
  label: string;
}

interface DailySummaryProps {
  challenges: Challenges;
  eyebrow?: string;
  /** Shown beside the streak. */
  fact: Fact;
}

/** Today's progress and the streak, for a hero card. A tap opens the receipt. */
export function DailySummary({ challenges, eyebrow, fact }: DailySummaryProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { daily, date, streak } = challenges;
  const text = useChallengeText(daily);
  const animatedDaily = useChallengeCelebration(daily);
  const streakLabel = streak.current > 0 ? t('streak', { count: streak.current }) : t('noStreak');
  const facts: Fact[] = [fact, { icon: 'flame', label: streakLabel }];

  return (
    <Tappable
      aria-label={t('openReceipt', { summary: `${text.summary} ${fact.label}. ${streakLabel}.` })}
      onPress={() => openReceipt(daily.groupId, date)}
      style={{ gap: space.x4 }}
    >
      <DailyProgress challenge={animatedDaily} eyebrow={eyebrow} />
      <Row>
        <Row fills wraps style={{ columnGap: space.x3 }}>
          {facts.map(({ icon, label }) => (
            <Row key={icon} gap={space.x1}>
              <Icon name={icon} tone="onAccent" size={15} />
              <AppText variant="noteStrong" tone="onAccent">
                {label}
              </AppText>
            </Row>
          ))}
        </Row>
        <Icon name="chevron-forward" tone="onAccent" size={18} />
      </Row>
    </Tappable>
  );
}
