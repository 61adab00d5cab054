import { sumBy } from '@wayfellow/core/collections';
import type {
  LeaderboardPeriod,
  LeaderboardRow,
  MemberActivity,
} from '@wayfellow/core/contracts/scores';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Callout } from '@/components/Callout';
import { ComparisonBars } from '@/components/ComparisonBars';
import { FigureTile } from '@/components/FigureTile';
import { Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { MenuGroup, MenuLink, MenuRow } from '@/components/Menu';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { useAccount } from '@/hooks/appContext';
import { useMemberActivity } from '@/hooks/queries';
import { useIsOnline, useIsServerReachable } from '@/hooks/useIsOnline';
import { formatCount, formatDate, formatOwnSteps, formatSteps } from '@/lib/format';
import type { SafetyAction } from '@/lib/safetyAction';
import { space, usePalette } from '@/theme';
import { RowSummary } from './RowSummary';

interface MemberSheetProps {
  groupId: string;
  member: LeaderboardRow;
  /** The period of `member`'s figures. */
  period: LeaderboardPeriod;
  cheerButton: ReactNode;
  onSafetyAction(action: SafetyAction): void;
  onClose(): void;
}

const CHART_HEIGHT = 56;

function ActivityDetails({
  activity,
  name,
}: {
  activity: MemberActivity;
  name: string | undefined;
}): ReactElement {
  const { t } = useTranslation(['leaderboard', 'common', 'goals']);
  const palette = usePalette();
  const { days, bestDay, streak, goal } = activity;
  const maxSteps = Math.max(1, ...days.map(({ steps }) => steps));
  const viewerSteps = sumBy(days, (day) => day.viewerSteps);
  const viewerBar = {
    label: t('common:you'),
    value: viewerSteps,
    text: formatOwnSteps(viewerSteps),
  };

  return (
    <>
      <HeroCard>
        <AppText variant="eyebrow" tone="onAccent">
          {t('member.fourWeeks')}
        </AppText>
        <Row
          accessible
          role="img"
          aria-label={t(name === undefined ? 'member.ownChart' : 'member.chart')}
          align="flex-end"
          gap={3}
          style={styles.chart}
        >
          {days.map(({ date, steps }) => (
            <View
              key={date}
              style={[
                styles.bar,
                {
                  height: (CHART_HEIGHT * steps) / maxSteps,
                  backgroundColor: steps > 0 ? palette.onAccent : palette.onAccentFill,
                },
              ]}
            />
          ))}
        </Row>
        <ComparisonBars
          bars={
            name === undefined
              ? [viewerBar]
              : [{ label: name, value: sumBy(days, (day) => day.steps) }, viewerBar]
          }
          formatValue={formatSteps}
        />
      </HeroCard>
      {goal && (
        <MenuGroup>
          <MenuRow
            icon="flag"
            tone="done"
            label={t('member.goal', {
              steps: name === undefined ? formatOwnSteps(goal.steps) : formatSteps(goal.steps),
            })}
            detail={goal.streak > 0 ? t('goals:streak.current', { count: goal.streak }) : undefined}
          />
        </MenuGroup>
      )}
      <Row gap={space.x3} align="stretch">
        {bestDay && (
          <FigureTile
            icon="star"
            figure={formatCount(bestDay.steps)}
            label={t('member.bestDay', { date: formatDate(bestDay.date, 'short') })}
          />
        )}
        {streak.best > 0 && (
          <FigureTile
            icon="flame"
            figure={t('row.days', { count: streak.current })}
            label={t('member.streak', { best: streak.best })}
          />
        )}
      </Row>
    </>
  );
}

export function MemberSheet({
  groupId,
  member,
  period,
  cheerButton,
  onSafetyAction,
  onClose,
}: MemberSheetProps): ReactElement {
  const { t } = useTranslation(['leaderboard', 'common']);
  const { userId, displayName, isAway } = member;
  const query = useMemberActivity(groupId, userId);
  const isViewer = userId === useAccount().userId;
  const isOnline = useIsOnline();
  const isConnected = useIsServerReachable() && isOnline;

  function startSafetyAction(type: SafetyAction['type']): void {
    onClose();
    onSafetyAction({ type, userId, displayName });
  }

  return (
    <Sheet
      title={displayName}
      avatar={<Avatar id={userId} name={displayName} size={36} />}
      onClose={onClose}
    >
      {isAway && (
        <Row>
          <Tag icon="pause" tone="distance" label={t('common:away')} />
        </Row>
      )}
      {query.data === undefined && !isConnected ? (
        <>
          <RowSummary row={member} period={period} isViewer={isViewer} />
          <Callout icon="cloud-offline" message={t('member.offline')} />
        </>
      ) : (
        <QueryView query={query}>
          {(activity) => (
            <ActivityDetails activity={activity} name={isViewer ? undefined : displayName} />
          )}
        </QueryView>
      )}
      {!isViewer && (
        <MenuGroup>
          <MenuRow label={t('member.cheer')}>{cheerButton}</MenuRow>
          <MenuLink
            icon="flag"
            label={t('member.report')}
            onPress={() => startSafetyAction('report')}
          />
          <MenuLink
            icon="ban"
            tone="danger"
            label={t('member.block')}
            onPress={() => startSafetyAction('block')}
          />
        </MenuGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: 3, borderRadius: 2 },
});
