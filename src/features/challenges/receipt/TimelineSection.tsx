import { sumBy } from '@wayfellow/core/collections';
import type { Receipt } from '@wayfellow/core/contracts/scores';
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

type TimelineRow = Receipt['timeline'][number];
type Outcome = (typeof OUTCOMES)[number];

/** In stacking order, from the bottom. */
const OUTCOMES = ['counted', 'duplicate', 'rejected'] as const;
const ROW_HEIGHT = 44;
const MIN_SEGMENT_HEIGHT = 3;
const AXIS_LABEL_COUNT = 4;

/** A rejected segment is hollow, so that the three differ by more than their colours. */
function useOutcomeStyles(): Record<Outcome, ViewStyle> {
  const palette = usePalette();
  return {
    counted: { backgroundColor: palette.done },
    duplicate: { backgroundColor: palette.textFaint, opacity: 0.45 },
    rejected: { borderColor: palette.danger, borderWidth: 1.5 },
  };
}

function SourceBars({
  row,
  barCount,
  maxSteps,
}: {
  row: TimelineRow;
  barCount: number;
  maxSteps: number;
}): ReactElement {
  const { t } = useTranslation('challenges');
  const palette = usePalette();
  const outcomeStyles = useOutcomeStyles();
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
                  { height: Math.max(MIN_SEGMENT_HEIGHT, (ROW_HEIGHT * bar[outcome]) / maxSteps) },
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
  const { t } = useTranslation('challenges');
  const outcomeStyles = useOutcomeStyles();
  const bars = receipt.timeline.flatMap((row) => row.bars);
  if (bars.length === 0) return null;

  const dayStart = Date.parse(receipt.daily.startsAt);
  const dayMs = Date.parse(receipt.daily.endsAt) - dayStart;
  const maxSteps = Math.max(...bars.map((bar) => sumBy(OUTCOMES, (outcome) => bar[outcome])));
  const axisTimes = Array.from(
    { length: AXIS_LABEL_COUNT },
    (_, index) => dayStart + (index * dayMs) / AXIS_LABEL_COUNT,
  );

  return (
    <Section title={t('receipt.timeline.title')}>
      <Panel>
        <Column gap={space.x2}>
          {receipt.timeline.map((row) => (
            <SourceBars
              key={`${row.source} ${row.deviceSource}`}
              row={row}
              barCount={Math.ceil(dayMs / TIMELINE_BAR_MS)}
              maxSteps={maxSteps}
            />
          ))}
          <Row aria-hidden>
            {axisTimes.map((time) => (
              <Column key={time} fills>
                <AxisLabel>{formatTime(time)}</AxisLabel>
              </Column>
            ))}
          </Row>
        </Column>
        <ChartLegend
          entries={OUTCOMES.filter((outcome) => bars.some((bar) => bar[outcome] > 0)).map(
            (outcome) => ({
              label: t(`receipt.timeline.outcomes.${outcome}`),
              style: outcomeStyles[outcome],
            }),
          )}
        />
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { height: ROW_HEIGHT, borderBottomWidth: 1 },
  bar: { position: 'absolute', bottom: 0, flexDirection: 'column-reverse' },
  segment: { borderRadius: 2 },
});
