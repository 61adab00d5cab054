import { sumBy } from '@wayfellow/core/collections';
import type { Receipt } from '@wayfellow/core/contracts/scores';
import { getDuration, type Interval } from '@wayfellow/core/evidence/sample';
import { TIMELINE_BAR_MS } from '@wayfellow/core/evidence/timeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { AxisLabel } from '@/components/AxisLabel';
import { ChartLegend } from '@/components/ChartLegend';
import { Column, Row } from '@/components/Flex';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { formatOwnSteps, formatTime } from '@/lib/format';
import { space, usePalette } from '@/theme';
import { getSourceName } from './sourceName';
import { getScaleSteps, listAxisIntervals } from './timelineScale';

type TimelineRow = Receipt['timeline'][number];
type Outcome = (typeof OUTCOMES)[number];

/** In stacking order, from the bottom. */
const OUTCOMES = ['counted', 'duplicate', 'rejected'] as const;
const ROW_HEIGHT = 44;
const MIN_SEGMENT_HEIGHT = 3;

/** A rejected segment is hollow, so that the three differ by more than their colours. */
function useOutcomeStyles(): Record<Outcome, ViewStyle> {
  const palette = usePalette();
  return {
    counted: { backgroundColor: palette.done },
    duplicate: { backgroundColor: palette.textFaint, opacity: 0.7 },
    rejected: { borderColor: palette.danger, borderWidth: 1.5 },
  };
}

function getSegmentHeight(
  bar: TimelineRow['bars'][number],
  outcome: Outcome,
  scaleSteps: number,
): number {
  const barSteps = sumBy(OUTCOMES, (barOutcome) => bar[barOutcome]);
  return Math.max(MIN_SEGMENT_HEIGHT, (ROW_HEIGHT * bar[outcome]) / Math.max(scaleSteps, barSteps));
}

function getWidthStyle(interval: Interval, day: Interval): ViewStyle {
  return { width: `${(100 * getDuration(interval)) / getDuration(day)}%` };
}

function SourceBars({
  row,
  day,
  scaleSteps,
}: {
  row: TimelineRow;
  day: Interval;
  scaleSteps: number;
}): ReactElement {
  const { t } = useTranslation('challenges');
  const palette = usePalette();
  const outcomeStyles = useOutcomeStyles();
  const barCount = Math.ceil(getDuration(day) / TIMELINE_BAR_MS);
  const source = getSourceName(row);
  const formatTotal = (outcome: Outcome): string =>
    formatOwnSteps(sumBy(row.bars, (bar) => bar[outcome]));
  const summary = t('receipt.timeline.rowSummary', {
    source,
    counted: formatTotal('counted'),
    duplicate: formatTotal('duplicate'),
    rejected: formatTotal('rejected'),
  });

  return (
    <Column accessible role="img" aria-label={summary} gap={space.x1}>
      <AppText variant="noteStrong">{source}</AppText>
      <View style={[styles.track, { borderColor: palette.border }]}>
        {listAxisIntervals(day).map((interval) => (
          <View
            key={interval.start}
            style={[styles.gridLine, getWidthStyle(interval, day), { borderColor: palette.border }]}
          />
        ))}
        {row.bars.map((bar) => (
          <View
            key={bar.index}
            style={[
              styles.bar,
              { left: `${(100 * bar.index) / barCount}%`, width: `${80 / barCount}%` },
            ]}
          >
            {OUTCOMES.filter((outcome) => bar[outcome] > 0).map((outcome) => (
              <View
                key={outcome}
                style={[
                  styles.segment,
                  outcomeStyles[outcome],
                  { height: getSegmentHeight(bar, outcome, scaleSteps) },
                ]}
              />
            ))}
          </View>
        ))}
      </View>
    </Column>
  );
}

/** A row of half-hour bars for each device, all on one scale. */
export function TimelineSection({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useTranslation(['challenges', 'progress']);
  const outcomeStyles = useOutcomeStyles();
  const bars = receipt.timeline.flatMap((row) => row.bars);
  if (bars.length === 0) return null;

  const day = { start: Date.parse(receipt.daily.startsAt), end: Date.parse(receipt.daily.endsAt) };
  const scaleSteps = getScaleSteps(bars);
  const areRejectionsLate = receipt.rejected.every(({ rejectReason }) => rejectReason === 'late');

  function getLegendLabel(outcome: Outcome): string {
    if (outcome === 'rejected' && areRejectionsLate) return t('progress:bars.late');
    return t(`receipt.timeline.outcomes.${outcome}`);
  }

  return (
    <Section title={t('receipt.timeline.title')}>
      <Panel>
        <Column gap={space.x2}>
          {receipt.timeline.map((row) => (
            <SourceBars
              key={`${row.source} ${row.deviceSource}`}
              row={row}
              day={day}
              scaleSteps={scaleSteps}
            />
          ))}
          <Row aria-hidden>
            {listAxisIntervals(day).map((interval) => (
              <Column key={interval.start} style={getWidthStyle(interval, day)}>
                <AxisLabel>{formatTime(interval.start)}</AxisLabel>
              </Column>
            ))}
          </Row>
        </Column>
        <ChartLegend
          entries={OUTCOMES.filter((outcome) => bars.some((bar) => bar[outcome] > 0)).map(
            (outcome) => ({
              label: getLegendLabel(outcome),
              style: outcomeStyles[outcome],
            }),
          )}
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { height: ROW_HEIGHT, borderBottomWidth: 1, flexDirection: 'row' },
  gridLine: { borderLeftWidth: 1 },
  bar: { position: 'absolute', bottom: 0, flexDirection: 'column-reverse' },
  segment: { borderRadius: 2 },
});
