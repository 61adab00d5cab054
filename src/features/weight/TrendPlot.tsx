import type { Units } from '@wayfellow/core/contracts/accounts';
import { countDaysBetween, toUtcDate } from '@wayfellow/core/dates';
import { toGrams, toStonesAndPounds } from '@wayfellow/core/weight/grams';
import type { TrendEntry } from '@wayfellow/core/weight/trend';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { useUser } from '@/hooks/appContext';
import { formatDate, formatDecimal } from '@/lib/format';
import { fontFamilies, space, usePalette, type Palette } from '@/theme';
import { toChartValue, toTrendPoint, type TrendPoint } from './trendPoints';

interface TrendPlotProps {
  /** Oldest first, and not empty. */
  trend: readonly TrendEntry[];
  goalGrams: number | undefined;
  accessibilityLabel: string;
  selectedIndex: number;
  onSelect(index: number): void;
}

const CHART_HEIGHT = 220;
/** Keeps the line and the goal off the plot's edges, in kg or lb. */
const DOMAIN_MARGIN = 0.3;
const MAX_DAYS_WITHOUT_YEAR = 270;
/** More dots overlap, and would hide the line at full size. */
const MAX_FULL_SIZE_DOTS = 100;

function listSeries(palette: Palette, pointCount: number): LineChartSeries<TrendPoint>[] {
  const dotStyle =
    pointCount > MAX_FULL_SIZE_DOTS
      ? { radius: 1.5, opacity: 0.2 }
      : { radius: 2.5, opacity: 0.45 };
  return [
    {
      yKey: 'trend',
      color: palette.private,
      strokeWidth: 3,
      curve: 'monotone',
      area: true,
      areaFill: { fromOpacity: 0.24, toOpacity: 0 },
      dot: false,
    },
    {
      yKey: 'weight',
      color: palette.private,
      strokeOpacity: 0,
      dot: { ...dotStyle, fill: 'series', strokeWidth: 0 },
    },
  ];
}

function formatAxisValue(value: number, units: Units): string {
  if (units !== 'st') return formatDecimal(value, 1);
  const { stones, pounds } = toStonesAndPounds(toGrams(value, 'lb'));
  return t('chart.stonesAxis', { ns: 'weight', stones, pounds: formatDecimal(pounds, 1) });
}

/** The trend as a line through faint dots, with the goal dashed. */
export function TrendPlot({
  trend,
  goalGrams,
  accessibilityLabel,
  selectedIndex,
  onSelect,
}: TrendPlotProps): ReactElement {
  const palette = usePalette();
  const { units } = useUser();
  const [width, setWidth] = useState(0);
  const points = trend.map((entry) => toTrendPoint(entry, units));
  const goalValues = goalGrams === undefined ? [] : [toChartValue(goalGrams, units)];
  const values = [...goalValues, ...points.flatMap((point) => [point.weight, point.trend])];
  const dayCount = countDaysBetween(trend[0]?.date ?? '', trend.at(-1)?.date ?? '');
  const dateStyle = dayCount > MAX_DAYS_WITHOUT_YEAR ? 'shortWithYear' : 'short';

  return (
    <View
      style={{ height: CHART_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <LineChart
          accessibilityLabel={accessibilityLabel}
          width={width}
          height={CHART_HEIGHT}
          data={points}
          xKey="day"
          series={listSeries(palette, points.length)}
          legend={false}
          tooltip={false}
          crosshair={{ color: palette.textFaint, strokeWidth: 1 }}
          selectedIndex={selectedIndex}
          // A tap, because scrubbing would capture the page's scroll gesture.
          interaction={{ mode: 'tap', onSelect: ({ index }) => onSelect(index) }}
          labelStrategy="skip"
          labelMinGap={space.x4}
          showHorizontalGridLines
          yDomain={[
            Math.floor(Math.min(...values) - DOMAIN_MARGIN),
            Math.ceil(Math.max(...values) + DOMAIN_MARGIN),
          ]}
          referenceLines={goalValues.map((y) => ({
            y,
            color: palette.textMuted,
            strokeDasharray: [5, 5],
            strokeWidth: 1.5,
          }))}
          formatXLabel={(day) => formatDate(toUtcDate(Number(day)), dateStyle)}
          formatYLabel={(value) => formatAxisValue(value, units)}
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
  );
}
