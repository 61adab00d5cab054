import type { Receipt } from '@wayfellow/core/contracts/scores';
import type { ActivityTotals } from '@wayfellow/core/evidence/dayTotals';
import { METRES_PER_STEP } from '@wayfellow/core/evidence/sample';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Callout } from '@/components/Callout';
import { Column, Row } from '@/components/Flex';
import { IconTile, type IconName } from '@/components/Icon';
import { MenuGroup, MenuRow } from '@/components/Menu';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/appContext';
import {
  formatDecimal,
  formatMetricValue,
  formatOwnSteps,
  MIN_DISPLAYED_DISTANCE_M,
} from '@/lib/format';
import { space, type Tone, type TypeStyleName } from '@/theme';
import { getSourceName } from './sourceName';

type ReceiptSource = Receipt['sources'][number];

interface TotalsLineProps {
  label: string;
  totals: ActivityTotals;
  variant: TypeStyleName;
  tone: Tone;
}

function getSourceIcon({ source, deviceSource }: ReceiptSource): IconName {
  if (source === 'live_session') return 'navigate';
  return /watch/i.test(deviceSource) ? 'watch' : 'phone-portrait';
}

function TotalsLine({ label, totals, ...textProps }: TotalsLineProps): ReactElement {
  const { t } = useTranslation('challenges');
  const { distanceUnits } = useUser();
  const steps = formatOwnSteps(totals.steps);
  const distance = formatMetricValue(totals.distanceM, 'distance_m', distanceUnits);
  return (
    <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
      <AppText {...textProps}>{label}</AppText>
      <AppText {...textProps}>
        {totals.distanceM > 0 ? t('receipt.stepsAndDistance', { steps, distance }) : steps}
      </AppText>
    </Row>
  );
}

function SourceRow({ source }: { source: ReceiptSource }): ReactElement {
  const { t } = useTranslation('challenges');
  const countedTotals = { steps: source.countedSteps, distanceM: source.countedDistanceM };
  const tone = countedTotals.steps > 0 || countedTotals.distanceM > 0 ? 'done' : 'textFaint';
  return (
    <Column accessible role="group" gap={space.x1} style={{ paddingVertical: space.x3 }}>
      <Row gap={space.x3} style={{ marginBottom: space.x1 }}>
        <IconTile name={getSourceIcon(source)} tone={tone} size={34} />
        <Column fills>
          <AppText variant="smallStrong">{getSourceName(source)}</AppText>
        </Column>
      </Row>
      <TotalsLine label={t('receipt.reported')} totals={source} variant="note" tone="textMuted" />
      <TotalsLine
        label={t('receipt.counted')}
        totals={countedTotals}
        variant="noteStrong"
        tone={tone}
      />
    </Column>
  );
}

export function SourcesSection({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('challenges');
  const { distanceUnits } = useUser();

  function describeEmptyDay(): string {
    if (receipt.rejected.some(({ rejectReason }) => rejectReason === 'late'))
      return t('receipt.onlyLate');
    return t(receipt.daily.status === 'open' ? 'receipt.noSourcesToday' : 'receipt.noSources');
  }
  return (
    <Section index={1} title={t('receipt.sourcesTitle')}>
      {receipt.sources.length === 0 ? (
        <Callout icon="footsteps" tone="textMuted" message={describeEmptyDay()} />
      ) : (
        <MenuGroup>
          {receipt.sources.map((source) => (
            <SourceRow key={`${source.source} ${source.deviceSource}`} source={source} />
          ))}
          {receipt.estimatedDistanceM >= MIN_DISPLAYED_DISTANCE_M && (
            <MenuRow
              label={t('receipt.estimated')}
              detail={t('receipt.estimatedDetail', { stride: formatDecimal(METRES_PER_STEP, 2) })}
            >
              <AppText variant="noteStrong" tone="distance">
                {formatMetricValue(receipt.estimatedDistanceM, 'distance_m', distanceUnits)}
              </AppText>
            </MenuRow>
          )}
          <Column accessible style={{ paddingVertical: space.x3 }}>
            <TotalsLine
              label={t('points.total')}
              totals={receipt}
              variant="smallStrong"
              tone="textPrimary"
            />
          </Column>
        </MenuGroup>
      )}
    </Section>
  );
}
