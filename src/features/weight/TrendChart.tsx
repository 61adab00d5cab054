import type { Journey } from '@wayfellow/core/contracts/weight';
import type { GoalGrams } from '@wayfellow/core/weight/goal';
import { fromGrams } from '@wayfellow/core/weight/grams';
import type { WeekScore } from '@wayfellow/core/weight/journeyScore';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { useUser } from '@/hooks/appContext';
import { formatDate, formatDecimal } from '@/lib/format';
import { fontFamilies, space, usePalette, type Palette } from '@/theme';
import type { WeighInEntry } from './queuedWeighIns';
import { getAverageKey, listTrendPoints, type TrendPoint } from './trendPoints';
import { formatGrams } from './weightLabels';

interface TrendChartProps {
  journey: Journey;
  goal: GoalGrams;
  /** Oldest first. */
  entries: readonly WeighInEntry[];
  weeks: readonly WeekScore[];
}

const CHART_HEIGHT = 220;
/** More dots would overlap and hide the weekly averages. */
const MAX_DOT_COUNT = 24;
/** Keeps the line and the goal off the plot's edges, in the member's units. */
const DOMAIN_MARGIN = 0.3;

const LEGEND_ITEMS = [
  { name: 'weighIns', icon: 'ellipse', tone: 'private' },
  { name: 'average', icon: 'remove', tone: 'distance' },
  { name: 'goal', icon: 'ellipsis-horizontal', tone: 'textMuted' },
] as const;

function listSeries(
  weeks: readonly WeekScore[],
  palette: Palette,
  isDense: boolean,
): LineChartSeries<TrendPoint>[] {
  const averageSeries = weeks
    .filter((week) => week.averageGrams !== null)
    .map((week) => ({
      yKey: getAverageKey(week.weekNumber),
      color: palette.distance,
      strokeWidth: 2,
      dot: false,
    }));
  return [
    {
      yKey: 'weight',
      color: palette.private,
      strokeWidth: isDense ? 1.5 : 3,
      curve: 'monotone',
      area: true,
      areaFill: { fromOpacity: 0.28, toOpacity: 0 },
      dot: !isDense && { radius: 3, fill: 'series', strokeWidth: 1 },
    },
    ...averageSeries,
  ];
}

/** The weigh-ins by date, with each week's average and the goal dashed. */
export function TrendChart({
  journey,
  goal,
  entries,
  weeks,
}: TrendChartProps): ReactElement | null {
  const { t } = useTranslation('weight');
  const palette = usePalette();
  const { units } = useUser();
  const [width, setWidth] = useState(0);
  const firstEntry = entries[0];
  const lastEntry = entries.at(-1);
  if (!firstEntry || !lastEntry) return null;

  const { startDate } = journey;
  const goalValue = fromGrams(goal.goalGrams, units);
  const values = [goalValue, ...entries.map((entry) => fromGrams(entry.grams, units))];
  const accessibilityLabel = t('chart.summary', {
    count: entries.length,
    first: formatGrams(firstEntry.grams, units),
    firstDate: formatDate(firstEntry.date, 'long'),
    last: formatGrams(lastEntry.grams, units),
    lastDate: formatDate(lastEntry.date, 'long'),
    goal: formatGrams(goal.goalGrams, units),
  });

  return (
    <Panel>
      <View
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={accessibilityLabel}
            width={width}
            height={CHART_HEIGHT}
            data={listTrendPoints({ startDate, firstEntry, lastEntry, entries, weeks }, units)}
            xKey="date"
            series={listSeries(weeks, palette, entries.length > MAX_DOT_COUNT)}
            connectNulls
            legend={false}
            labelStrategy="skip"
            labelMinGap={space.x4}
            showHorizontalGridLines
            yDomain={[
              Math.floor(Math.min(...values) - DOMAIN_MARGIN),
              Math.ceil(Math.max(...values) + DOMAIN_MARGIN),
            ]}
            referenceLines={[
              { y: goalValue, color: palette.textMuted, strokeDasharray: [5, 5], strokeWidth: 1.5 },
            ]}
            formatXLabel={(date) => formatDate(String(date), 'short')}
            formatYLabel={(value) => formatDecimal(value, Number.isInteger(value) ? 0 : 1)}
            theme={{
              background: 'transparent',
              plotBackground: 'transparent',
              grid: palette.border,
              axis: palette.border,
              text: palette.textPrimary,
              mutedText: palette.textMuted,
              typography: { fontFamily: fontFamilies.regular, axisLabelSize: 12 },
            }}
          />
        )}
      </View>
      <Row aria-hidden justify="center" wraps style={{ columnGap: space.x3, rowGap: space.x1 }}>
        {LEGEND_ITEMS.map(({ name, icon, tone }) => (
          <Row key={name} gap={space.x1}>
            <Icon name={icon} tone={tone} size={name === 'weighIns' ? 9 : 16} />
            <AppText variant="tiny" tone="textMuted">
              {t(`chart.${name}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Panel>
  );
}
