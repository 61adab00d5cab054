import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { Standing } from '@wayfellow/core/contracts/seasons';
import { WEEKLY_CHALLENGE_POINTS } from '@wayfellow/core/points';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { formatCount, formatOwnSteps, formatPoints, formatSteps } from '@/lib/format';
import { getStandingName } from '@/lib/seasonLabels';
import {
  COMPACT_MAX_FONT_SCALE,
  fixedColors,
  getTint,
  medalColors,
  radii,
  space,
  usePalette,
} from '@/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { TeamBadge } from './teams/TeamMarks';

interface StandingRowProps {
  row: Standing & Partial<LeaderboardRow>;
  /** Highlights the row and marks it "You". */
  isViewer: boolean;
  /** Shows the percent of the member's own goal in place of the points. */
  showsGoal?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  /** A control at the end of the row. */
  children?: ReactNode;
}

function Rank({ rank, hasScore }: { rank: number; hasScore: boolean }): ReactElement {
  const backgroundColor = hasScore ? medalColors[rank - 1] : undefined;
  return (
    <Column align="center" style={[styles.medal, { backgroundColor }]}>
      <AppText
        variant="smallStrong"
        tone="textMuted"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={backgroundColor !== undefined && { color: fixedColors.charcoal }}
      >
        {rank}
      </AppText>
    </Column>
  );
}

function Score({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <Column align="flex-end">
      <AppText variant="figureSmall" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="tiny" tone="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {unit}
      </AppText>
    </Column>
  );
}

/** One member of a ranked list. Screen readers get it as one sentence. */
export function StandingRow({
  row,
  isViewer,
  showsGoal,
  onPress,
  style,
  children,
}: StandingRowProps): ReactElement {
  const { t } = useTranslation(['common', 'leaderboard', 'teams']);
  const palette = usePalette();
  const {
    rank,
    userId,
    points,
    streak = 0,
    steps = 0,
    hasWeeklyPoints,
    isAway,
    goalPercent = null,
  } = row;
  const displayName = getStandingName(row);
  const gain = (row.previousRank ?? rank) - rank;
  const direction = gain > 0 ? 'up' : 'down';
  const weeklyLabel = t('leaderboard:row.weeklyPoints', { points: WEEKLY_CHALLENGE_POINTS });
  const goalLabel = goalPercent !== null && t('leaderboard:row.ofGoal', { percent: goalPercent });
  const stepsLabel = isViewer ? formatOwnSteps(steps) : formatSteps(steps);
  const labelParts = [
    t('standingLabel', { rank, name: displayName, points: formatPoints(points) }),
    streak > 0 && t('leaderboard:row.streak', { count: streak }),
    isViewer && t('you'),
    steps > 0 && stepsLabel,
    goalLabel,
    isAway && t('away'),
    hasWeeklyPoints && weeklyLabel,
    gain !== 0 && t(`leaderboard:row.${direction}`, { count: Math.abs(gain) }),
    row.team && t('teams:label', { name: row.team.name }),
  ];

  const avatar = <Avatar id={userId} name={displayName} />;
  const summary = (
    <Row
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      gap={space.x2}
      style={styles.summary}
    >
      <Column align="center" style={styles.rank}>
        <Rank rank={rank} hasScore={Boolean(showsGoal ? goalPercent : points)} />
        {gain !== 0 && (
          <Row>
            <Icon name={`caret-${direction}`} tone={gain > 0 ? 'done' : 'textFaint'} size={11} />
            <AppText
              variant="tiny"
              tone={gain > 0 ? 'done' : 'textFaint'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {Math.abs(gain)}
            </AppText>
          </Row>
        )}
      </Column>
      {row.team ? (
        <Column>
          {avatar}
          <TeamBadge color={row.team.color} />
        </Column>
      ) : (
        avatar
      )}
      <Column fills style={styles.name}>
        <Row wraps style={styles.details}>
          <AppText variant="smallStrong" numberOfLines={2} style={styles.displayName}>
            {displayName}
          </AppText>
          {isViewer && (
            <AppText variant="noteStrong" tone="accent">
              {t('you')}
            </AppText>
          )}
          {isAway && (
            <AppText variant="noteStrong" tone="distance">
              {t('away')}
            </AppText>
          )}
          {hasWeeklyPoints && (
            <AppText variant="noteStrong" tone="done">
              {weeklyLabel}
            </AppText>
          )}
        </Row>
        <Row wraps style={styles.details}>
          {steps > 0 && (
            <AppText variant="note" tone="textMuted">
              {stepsLabel}
            </AppText>
          )}
          {streak > 0 && (
            <Row gap={2}>
              <Icon name="flame" tone="accent" size={14} />
              <AppText variant="note" tone="textMuted">
                {t('leaderboard:row.days', { count: streak })}
              </AppText>
            </Row>
          )}
          {isViewer && !showsGoal && goalPercent !== null && goalPercent >= 100 && (
            <AppText variant="noteStrong" tone="done">
              {goalLabel}
            </AppText>
          )}
        </Row>
      </Column>
      {!showsGoal && (
        <Score value={formatCount(points)} unit={t('leaderboard:row.points', { count: points })} />
      )}
      {showsGoal && goalPercent !== null && (
        <Score
          value={t('leaderboard:row.percent', { percent: goalPercent })}
          unit={t('leaderboard:row.goalUnit')}
        />
      )}
      {showsGoal && goalPercent === null && !isAway && (
        <AppText variant="note" tone="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {t('leaderboard:row.noGoal')}
        </AppText>
      )}
    </Row>
  );

  return (
    <Row style={[styles.row, isViewer && { backgroundColor: getTint(palette.accent) }, style]}>
      <Column fills>{onPress ? <Tappable onPress={onPress}>{summary}</Tappable> : summary}</Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.field },
  summary: { minHeight: 56, paddingHorizontal: space.x2, paddingVertical: space.x1 },
  rank: { minWidth: 26 },
  medal: { minWidth: 24, paddingVertical: 2, borderRadius: radii.capsule },
  displayName: { maxWidth: '100%' },
  name: { marginLeft: space.x1, paddingVertical: space.x1 },
  details: { columnGap: space.x2 },
});
