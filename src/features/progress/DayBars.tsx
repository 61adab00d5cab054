import { addDays, listDates, type IsoDate } from '@wayfellow/core/dates';
import { getMetresPerDistanceUnit } from '@wayfellow/core/distanceUnits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { AxisLabel } from '@/components/AxisLabel';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { ChartLegend } from '@/components/ChartLegend';
import { Column, Row } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatDate, formatDecimal, formatOwnValue } from '@/lib/format';
import { space, usePalette } from '@/theme';
import { DayBar } from './DayBar';
import { getLevelColors } from './dayLevel';
import { getWalkedValue, type DayHistory, type ProgressDay } from './history';

type ChartRange = 'week' | 'month';

const RANGES: readonly ChartRange[] = ['week', 'month'];
const RANGE_LAYOUTS = { week: { dayCount: 7, gap: space.x2 }, month: { dayCount: 28, gap: 3 } };
const CHART_HEIGHT = 132;
const MIN_TOP_FRACTION = 1.25;

function TargetLine(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width="100%" height={2}>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={palette.textPrimary}
        strokeWidth={1.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

/** The weekday over the day's figure, in thousands of steps or in kilometres or miles. */
function DayCaption({ date, day }: { date: IsoDate; day: ProgressDay | undefined }): ReactElement {
  const { t } = useTranslation('progress');
  const { distanceUnits } = useUser();
  const isSteps = day?.metric === 'steps';
  const amount = getWalkedValue(day) / (isSteps ? 1000 : getMetresPerDistanceUnit(distanceUnits));
  // Rounded down, so that a day just short of its target does not read as reaching it.
  const value =
    amount < 10 ? formatDecimal(Math.floor(amount * 10) / 10, 1) : formatCount(Math.floor(amount));
  return (
    <Column fills align="center">
      <AxisLabel>{formatDate(date, 'weekday')}</AxisLabel>
      {amount > 0 && (
        <AxisLabel tone="textPrimary">{isSteps ? t('bars.thousands', { value }) : value}</AxisLabel>
      )}
    </Column>
  );
}

/** Recent days as bars. Each is scaled to its own target, so a changed target keeps one line. */
export function DayBars({ history }: { history: DayHistory }): ReactElement {
  const { t } = useTranslation('progress');
  const { distanceUnits } = useUser();
  const levelColors = getLevelColors(usePalette());
  const [range, setRange] = useState<ChartRange>('week');
  const { dayCount, gap } = RANGE_LAYOUTS[range];
  const firstDate = addDays(history.today, 1 - dayCount);
  const dates = listDates(firstDate, history.today);
  const days = history.days.filter((day) => day.date >= firstDate);
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const currentDay = days.at(-1);
  const fractions = days.map((day) => getWalkedValue(day) / day.target);
  const targetHeight = CHART_HEIGHT / Math.max(MIN_TOP_FRACTION, ...fractions);

  function describeDay({
    date,
    metric,
    target,
    verifiedValue,
    lateValue,
    isAway,
    hasNoGoal,
  }: ProgressDay): string {
    if (isAway) return t('bars.awaySummary', { date: formatDate(date, 'long') });
    const summary = t(hasNoGoal ? 'bars.noGoalSummary' : 'bars.daySummary', {
      date: formatDate(date, 'long'),
      value: formatOwnValue(verifiedValue, metric, distanceUnits),
      target: formatOwnValue(target, metric, distanceUnits),
    });
    if (lateValue === 0) return summary;
    return `${summary} ${t('bars.lateSummary', { value: formatOwnValue(lateValue, metric, distanceUnits) })}`;
  }

  return (
    <Panel style={styles.panel}>
      <CapsuleToggle<ChartRange>
        label={t('bars.rangeLabel')}
        options={RANGES.map((value) => ({ value, label: t(`bars.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <Column accessible role="img" aria-label={days.map(describeDay).join(' ')} gap={space.x2}>
        <Row align="flex-end" gap={gap} style={styles.chart}>
          {dates.map((date) => (
            <DayBar key={date} day={daysByDate.get(date)} targetHeight={targetHeight} />
          ))}
          <View style={[styles.targetLine, { bottom: targetHeight - 1 }]}>
            <TargetLine />
          </View>
          {fractions.every((fraction) => fraction === 0) && (
            <AppText variant="note" tone="textMuted" isCentered style={styles.emptyNote}>
              {t('bars.empty')}
            </AppText>
          )}
        </Row>
        {range === 'week' ? (
          <Row align="flex-start" style={{ marginHorizontal: -gap / 2 }}>
            {dates.map((date) => (
              <DayCaption key={date} date={date} day={daysByDate.get(date)} />
            ))}
          </Row>
        ) : (
          <Row justify="space-between">
            <AxisLabel>{formatDate(firstDate, 'short')}</AxisLabel>
            <AxisLabel>{formatDate(history.today, 'short')}</AxisLabel>
          </Row>
        )}
      </Column>
      {currentDay && (
        <Row gap={space.x2}>
          <View aria-hidden style={styles.legendLine}>
            <TargetLine />
          </View>
          <AppText variant="note" tone="textMuted">
            {t(`bars.${history.kind}`, {
              amount: formatOwnValue(currentDay.target, currentDay.metric, distanceUnits),
            })}
          </AppText>
        </Row>
      )}
      {days.some((day) => day.lateValue > 0) && (
        <ChartLegend
          entries={[{ label: t('bars.late'), style: { backgroundColor: levelColors.late } }]}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.x4 },
  chart: { height: CHART_HEIGHT },
  targetLine: { position: 'absolute', left: 0, right: 0 },
  emptyNote: { position: 'absolute', left: 0, right: 0, bottom: CHART_HEIGHT / 3 },
  legendLine: { width: space.x5 },
});
