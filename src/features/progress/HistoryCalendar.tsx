import type { IsoDate } from '@wayfellow/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AxisLabel } from '@/components/AxisLabel';
import { ChartLegend } from '@/components/ChartLegend';
import { Column, Row } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { formatDate } from '@/lib/format';
import { space, usePalette } from '@/theme';
import { DAY_LEVELS, getDayLevel, getLevelColors } from './dayLevel';
import { countCompletedDays, listCalendarWeeks, type DayHistory } from './history';

const WEEKS_PER_LABEL = 3;
const WEEKDAY_COLUMN_WIDTH = 14;

/** A column a week and a cell a day. Days outside the membership or the goal are only outlined. */
export function HistoryCalendar({ history }: { history: DayHistory }): ReactElement {
  const { t } = useTranslation('progress');
  const palette = usePalette();
  const levelColors = getLevelColors(palette);
  const weeks = listCalendarWeeks(history.today);
  const labelledWeeks = weeks.filter((_, index) => index % WEEKS_PER_LABEL === 0);
  const daysByDate = new Map(history.days.map((day) => [day.date, day]));
  const usedLevels = new Set(history.days.map(getDayLevel));
  const legendLevels = DAY_LEVELS.filter(
    (level) => usedLevels.has(level) || (level !== 'late' && level !== 'away'),
  );
  const isGoal = history.kind === 'goal';
  const summary = t(isGoal ? 'calendar.goalSummary' : 'calendar.summary', {
    count: countCompletedDays(history.days),
  });

  function getCellStyle(date: IsoDate): ViewStyle {
    const day = daysByDate.get(date);
    if (!day || day.hasNoGoal) return { borderWidth: 1, borderColor: palette.border };
    const backgroundColor = levelColors[getDayLevel(day)];
    if (date !== history.today) return { backgroundColor };
    return { backgroundColor, borderWidth: 2, borderColor: palette.textPrimary };
  }

  return (
    <Panel>
      <Column accessible role="img" aria-label={summary} gap={space.x2}>
        <Row gap={space.x1} style={styles.weekLabels}>
          {labelledWeeks.map(({ start }) => (
            <Column key={start} fills>
              <AxisLabel>{formatDate(start, 'short')}</AxisLabel>
            </Column>
          ))}
        </Row>
        <Row gap={space.x1} align="stretch">
          <Column justify="space-around" style={styles.weekdays}>
            {weeks[0]?.dates.map((date) => (
              <AxisLabel key={date}>{formatDate(date, 'weekdayInitial')}</AxisLabel>
            ))}
          </Column>
          {weeks.map(({ start, dates }) => (
            <Column key={start} fills gap={space.x1}>
              {dates.map((date) => (
                <View key={date} style={[styles.cell, getCellStyle(date)]} />
              ))}
            </Column>
          ))}
        </Row>
      </Column>
      <ChartLegend
        entries={legendLevels.map((level) => ({
          label: t(`calendar.levels.${isGoal && level === 'completed' ? 'goalMet' : level}`),
          style: { backgroundColor: levelColors[level] },
        }))}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  weekLabels: { marginLeft: WEEKDAY_COLUMN_WIDTH + space.x1 },
  weekdays: { width: WEEKDAY_COLUMN_WIDTH },
  cell: { width: '100%', aspectRatio: 1, borderRadius: 5 },
});
