import type { IsoDate } from '@wayfellow/core/dates';
import type { TrendEntry } from '@wayfellow/core/weight/trend';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CapsuleToggle } from '@/components/CapsuleToggle';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { useUser } from '@/hooks/appContext';
import { formatDate } from '@/lib/format';
import { space } from '@/theme';
import { TrendPlot } from './TrendPlot';
import { listChartRanges, selectRange, type ChartRange } from './trendPoints';
import { formatEntryDate, formatGrams } from './weightLabels';

interface TrendChartProps {
  /** Oldest first. */
  trend: readonly TrendEntry[];
  today: IsoDate;
  goalGrams?: number;
}

const LEGEND_ITEMS = [
  { name: 'trend', icon: 'remove', tone: 'private', size: 16 },
  { name: 'weighIns', icon: 'ellipse', tone: 'private', size: 7 },
  { name: 'goal', icon: 'ellipsis-horizontal', tone: 'textMuted', size: 16 },
] as const;

/** The plot with its ranges, a legend, and a readout of the touched or else the last entry. */
export function TrendChart({ trend, today, goalGrams }: TrendChartProps): ReactElement | null {
  const { t } = useTranslation('weight');
  const { units } = useUser();
  const [preferredRange, setPreferredRange] = useState<ChartRange>('quarter');
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const ranges = listChartRanges(trend);
  const range = ranges.includes(preferredRange) ? preferredRange : 'all';
  const entries = selectRange(trend, range);
  const firstEntry = entries[0];
  const lastEntry = entries.at(-1);
  if (!firstEntry || !lastEntry) return null;

  const selectedEntry = entries.find(({ date }) => date === selectedDate) ?? lastEntry;
  const summary = t('chart.summary', {
    count: entries.length,
    first: formatGrams(firstEntry.grams, units),
    firstDate: formatDate(firstEntry.date, 'withYear'),
    last: formatGrams(lastEntry.grams, units),
    lastDate: formatDate(lastEntry.date, 'withYear'),
    trend: formatGrams(lastEntry.trendGrams, units),
  });

  return (
    <Panel>
      {ranges.length > 1 && (
        <CapsuleToggle<ChartRange>
          label={t('chart.range')}
          options={ranges.map((value) => ({ value, label: t(`chart.ranges.${value}`) }))}
          value={range}
          onChange={setPreferredRange}
        />
      )}
      <Column accessible aria-live="polite">
        <AppText variant="note" tone="textMuted">
          {formatEntryDate(selectedEntry.date, today)}
        </AppText>
        <AppText variant="smallStrong">
          {t('chart.readout', {
            weight: formatGrams(selectedEntry.grams, units),
            trend: formatGrams(selectedEntry.trendGrams, units),
          })}
        </AppText>
      </Column>
      <TrendPlot
        trend={entries}
        goalGrams={goalGrams}
        accessibilityLabel={
          goalGrams === undefined
            ? summary
            : t('chart.summaryWithGoal', { summary, goal: formatGrams(goalGrams, units) })
        }
        selectedIndex={entries.indexOf(selectedEntry)}
        onSelect={(index) => setSelectedDate(entries[index]?.date)}
      />
      <Row aria-hidden justify="center" wraps style={{ columnGap: space.x3, rowGap: space.x1 }}>
        {LEGEND_ITEMS.filter(({ name }) => name !== 'goal' || goalGrams !== undefined).map(
          ({ name, icon, tone, size }) => (
            <Row key={name} gap={space.x1}>
              <Icon name={icon} tone={tone} size={size} />
              <AppText variant="tiny" tone="textMuted">
                {t(`chart.${name}`)}
              </AppText>
            </Row>
          ),
        )}
      </Row>
    </Panel>
  );
}
