import type { Challenges } from '@wayfellow/core/contracts/scores';
import {
  DAILY_CHALLENGE_POINTS,
  MAX_STEP_POINTS_PER_DAY,
  STEPS_PER_POINT,
  WEEKLY_CHALLENGE_POINTS,
} from '@wayfellow/core/points';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import type { IconName } from '@/components/Icon';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { formatCount, formatPoints } from '@/lib/format';
import { space } from '@/theme';

interface PointsLineProps {
  icon: IconName;
  label: string;
  detail: string;
  points: number;
}

function PointsLine({ icon, label, detail, points }: PointsLineProps): ReactElement {
  const { t } = useTranslation('challenges');
  const tone = points > 0 ? 'done' : 'textFaint';
  return (
    <View
      accessible
      role="group"
      aria-label={t('points.lineSummary', { label, detail, points: formatPoints(points) })}
    >
      <MenuRow icon={icon} tone={tone} label={label} detail={detail}>
        <AppText variant="figureSmall" tone={tone}>
          {points > 0 ? t('points.earned', { points }) : points}
        </AppText>
      </MenuRow>
    </View>
  );
}

/** Each of a day's points, line by line. */
export function PointsPanel({ challenges }: { challenges: Challenges }): ReactElement {
  const { t } = useTranslation('challenges');
  const { points, weekly } = challenges;
  const isWeeklyFromOtherDay = weekly.status === 'completed' && points.weeklyChallenge === 0;

  function describeChallengePoints(earnedPoints: number, possiblePoints: number): string {
    if (earnedPoints > 0) return t('points.reached');
    return t('points.worth', { points: formatPoints(possiblePoints) });
  }

  return (
    <MenuGroup>
      <PointsLine
        icon="sunny"
        label={t('periods.daily')}
        detail={describeChallengePoints(points.dailyChallenge, DAILY_CHALLENGE_POINTS)}
        points={points.dailyChallenge}
      />
      <PointsLine
        icon="footsteps"
        label={t('points.steps')}
        detail={t('points.stepsRule', {
          steps: formatCount(STEPS_PER_POINT),
          cap: MAX_STEP_POINTS_PER_DAY,
        })}
        points={points.steps}
      />
      <PointsLine
        icon="calendar"
        label={t('periods.weekly')}
        detail={
          isWeeklyFromOtherDay
            ? t('points.reachedOtherDay')
            : describeChallengePoints(points.weeklyChallenge, WEEKLY_CHALLENGE_POINTS)
        }
        points={points.weeklyChallenge}
      />
      <Row accessible justify="space-between" style={{ paddingVertical: space.x3 }}>
        <AppText variant="bodyStrong">{t('points.total')}</AppText>
        <AppText variant="figureSmall">{formatPoints(points.total)}</AppText>
      </Row>
    </MenuGroup>
  );
}
