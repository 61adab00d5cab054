import type { Challenges } from '@wayfellow/core/contracts/scores';
import { getWeekEnd, listDates } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Tappable } from '@/components/Tappable';
import { useUser } from '@/hooks/appContext';
import { useChallengeCelebration } from '@/hooks/useChallengeCelebration';
import { useChallengeText } from '@/hooks/useChallengeText';
import { formatOwnValue } from '@/lib/format';
import { space, usePalette } from '@/theme';
import { openLiveSession, openReceipt } from './navigation';
import { useLiveButtonLabel } from './useLiveButtonLabel';

/** The warm-up explanation, or the daily pace that reaches the target. */
function WeeklyHint({ challenges }: { challenges: Challenges }): ReactElement | null {
  const { t } = useTranslation('challenges');
  const { distanceUnits } = useUser();
  const { weekly, date } = challenges;
  const remainingDayCount = listDates(date, getWeekEnd(date)).length;
  if (weekly.status === 'completed' || (remainingDayCount === 1 && !weekly.isWarmUp)) return null;

  const dailyPace = Math.ceil((weekly.target - weekly.verifiedValue) / remainingDayCount);
  return (
    <AppText variant="note" tone="textMuted">
      {weekly.isWarmUp
        ? t('warmUp')
        : t('remainingPerDay', {
            amount: formatOwnValue(dailyPace, weekly.metric, distanceUnits),
          })}
    </AppText>
  );
}

export function WeeklyCard({ challenges }: { challenges: Challenges }): ReactElement {
  const { t } = useTranslation('challenges');
  const { weekly, date } = challenges;
  const palette = usePalette();
  const text = useChallengeText(useChallengeCelebration(weekly));
  const isCompleted = weekly.status === 'completed';
  const liveButtonLabel = useLiveButtonLabel();
  const metricTone = weekly.metric === 'steps' ? 'accent' : 'distance';
  const tone = isCompleted ? 'done' : metricTone;

  return (
    <Panel style={isCompleted && { borderColor: palette.done, borderWidth: 2 }}>
      <Tappable
        aria-label={t('openReceipt', { summary: `${text.summary} ${text.timeLeft}.` })}
        onPress={() => openReceipt(weekly.groupId, date)}
        style={{ gap: space.x2 }}
      >
        <Row justify="space-between" gap={space.x2} wraps>
          <AppText variant="eyebrow" tone="textMuted">
            {text.period}
          </AppText>
          <Tag label={text.status} tone={tone} />
        </Row>
        <Row align="baseline" wraps style={{ columnGap: space.x2 }}>
          <AppText variant="figure" tone={isCompleted ? 'done' : 'textPrimary'}>
            {text.value}
          </AppText>
          <AppText variant="smallStrong" tone="textMuted">
            {text.ofTarget}
          </AppText>
        </Row>
        <Meter fraction={weekly.verifiedValue / weekly.target} tone={tone} />
        <Row justify="space-between" wraps>
          <AppText variant="noteStrong">{text.remainderOrReward}</AppText>
          <AppText variant="note" tone="textMuted">
            {text.timeLeft}
          </AppText>
        </Row>
      </Tappable>
      <WeeklyHint challenges={challenges} />
      <Button
        label={liveButtonLabel}
        icon="play"
        variant={isCompleted ? 'plain' : 'tinted'}
        isCompact
        onPress={openLiveSession}
      />
    </Panel>
  );
}
