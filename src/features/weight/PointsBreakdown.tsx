import type { IsoDate } from '@wayfellow/core/dates';
import { getWeekNumber } from '@wayfellow/core/seasons';
import {
  MAX_SCORED_WEIGH_INS_PER_WEEK,
  type JourneyScore,
  type WeekScore,
} from '@wayfellow/core/weight/journeyScore';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { MenuGroup } from '@/components/Menu';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatPoints } from '@/lib/format';
import { space } from '@/theme';
import { formatGrams, formatWeeklyLimit } from './weightLabels';

interface PointsBreakdownProps {
  score: JourneyScore;
  /** Replaces the total of `score` once the results are stored. */
  finalPoints: number | null;
  startDate: IsoDate;
  /** Weeks that ended before this date are left out. */
  joinedDate: IsoDate;
}

function PointsLine({ label, points }: { label: string; points: number }): ReactElement {
  const { t } = useTranslation('weight');
  return (
    <Row accessible role="group" aria-label={`${label}: ${formatPoints(points)}`} gap={space.x3}>
      <AppText variant="small" tone="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="smallStrong" tone={points > 0 ? 'private' : 'textFaint'}>
        {points > 0 ? t('points.earned', { points: formatCount(points) }) : formatCount(points)}
      </AppText>
    </Row>
  );
}

function WeekLines({ week }: { week: WeekScore }): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const count = week.weighInCount;
  const isCapped = count > MAX_SCORED_WEIGH_INS_PER_WEEK;
  return (
    <Column gap={space.x1} style={styles.block}>
      <Row justify="space-between" wraps>
        <AppText variant="smallStrong">{t('points.week', { week: week.weekNumber })}</AppText>
        {week.averageGrams !== null && (
          <AppText variant="note" tone="textMuted">
            {t('points.average', { weight: formatGrams(week.averageGrams, units) })}
          </AppText>
        )}
      </Row>
      <PointsLine
        label={t(isCapped ? 'points.weighInsCapped' : 'points.weighIns', { count })}
        points={week.weighInPoints}
      />
      <PointsLine
        label={t(`points.outcomes.${week.outcome}`, { limit: formatWeeklyLimit(units) })}
        points={week.progressPoints}
      />
    </Column>
  );
}

/** Every line that makes up the member's total, latest week first. */
export function PointsBreakdown({
  score,
  finalPoints,
  startDate,
  joinedDate,
}: PointsBreakdownProps): ReactElement {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const firstWeekNumber = getWeekNumber(startDate, joinedDate);
  const weeks = score.weeks.filter((week) => week.weekNumber >= firstWeekNumber).reverse();
  const total = finalPoints ?? score.total;
  return (
    <MenuGroup>
      <Column gap={space.x1} style={styles.block}>
        <AppText variant="title" tone="private">
          {formatPoints(total)}
        </AppText>
        {total !== score.total && <AppText variant="small">{t('points.finalNote')}</AppText>}
        <AppText variant="note" tone="textMuted">
          {t('rules', { limit: formatWeeklyLimit(units) })}
        </AppText>
      </Column>
      {score.goalPoints > 0 && (
        <Column style={styles.block}>
          <PointsLine label={t('points.goalReached')} points={score.goalPoints} />
        </Column>
      )}
      {weeks.map((week) => (
        <WeekLines key={week.weekNumber} week={week} />
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: space.x3 }, label: { flex: 1 } });
