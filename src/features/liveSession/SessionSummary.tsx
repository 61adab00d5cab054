import { MINUTE_MS } from '@wayfellow/core/dates';
import type { WalkSummary } from '@wayfellow/core/live/finishedWalk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalkOutcome } from '@/client/liveSession/liveSessionStore';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/Icon';
import { Page } from '@/components/Page';
import { goBack } from '@/components/PageFrame';
import { useUser } from '@/hooks/appContext';
import { useSelectedGroup } from '@/hooks/queries';
import { useSessionController } from '@/hooks/useLiveSession';
import { formatCount, formatMetricValue, MIN_DISPLAYED_DISTANCE_M } from '@/lib/format';
import { space } from '@/theme';
import { ChallengeMeters } from './ChallengeMeters';
import { DistanceTiles } from './DistanceTiles';
import { formatDuration } from './formatDuration';
import { WalkVerdict } from './WalkVerdict';

/** Shorter waits, such as at crossings, are part of any walk. */
const MIN_REPORTED_MINUTES_WITHOUT_STEPS = 3;

function SummaryNotes({ summary }: { summary: WalkSummary }): ReactElement {
  const { t } = useTranslation('liveSession');
  const { distanceUnits } = useUser();
  const tooFastMinutes = Math.round(summary.tooFastMs / MINUTE_MS);
  const minutesWithoutSteps = Math.round(summary.withoutStepsMs / MINUTE_MS);
  return (
    <>
      {summary.estimatedDistanceM >= MIN_DISPLAYED_DISTANCE_M && (
        <AppText variant="note" tone="textMuted" isCentered>
          {t('summary.estimated', {
            distance: formatMetricValue(summary.estimatedDistanceM, 'distance_m', distanceUnits),
          })}
        </AppText>
      )}
      {tooFastMinutes > 0 && (
        <AppText variant="note" tone="textMuted" isCentered>
          {t('summary.tooFast', { count: tooFastMinutes })}
        </AppText>
      )}
      {minutesWithoutSteps >= MIN_REPORTED_MINUTES_WITHOUT_STEPS && (
        <AppText variant="note" tone="textMuted" isCentered>
          {t('summary.withoutSteps', { count: minutesWithoutSteps })}
        </AppText>
      )}
    </>
  );
}

export function SessionSummary({ outcome }: { outcome: WalkOutcome }): ReactElement {
  const { t } = useTranslation(['liveSession', 'common']);
  const controller = useSessionController();
  const group = useSelectedGroup();
  const { summary } = outcome;

  if (!outcome.isQueued) {
    return (
      <Page title={t('title')}>
        <EmptyState
          icon="footsteps"
          title={t('summary.emptyTitle')}
          message={t('summary.emptyMessage')}
        >
          <Button label={t('summary.startAgain')} onPress={controller.dismissOutcome} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page title={t('title')} footer={<Button label={t('common:actions.done')} onPress={goBack} />}>
      <Column gap={space.x4}>
        <HeroCard>
          <Row gap={space.x3}>
            <IconTile name="flag" tone="onAccent" />
            <AppText variant="eyebrow" tone="onAccent" role="heading">
              {t('summary.eyebrow')}
            </AppText>
          </Row>
          <Row justify="space-between" align="flex-end" gap={space.x3} wraps>
            <Column accessible>
              <AppText variant="figureLarge" tone="onAccent">
                {formatCount(summary.steps)}
              </AppText>
              <AppText variant="smallStrong" tone="onAccent">
                {t('figures.steps', { count: summary.steps })}
              </AppText>
            </Column>
            <Column accessible>
              <AppText variant="figure" tone="onAccent">
                {formatDuration(summary.activeMs)}
              </AppText>
              <AppText variant="smallStrong" tone="onAccent">
                {t('figures.time')}
              </AppText>
            </Column>
          </Row>
        </HeroCard>
        <WalkVerdict outcome={outcome} />
        {summary.distanceM > 0 && (
          <DistanceTiles
            distanceM={summary.distanceM}
            estimatedDistanceM={summary.estimatedDistanceM}
            durationMs={summary.measuredMs}
          />
        )}
        {group && <ChallengeMeters groupId={group.id} />}
        <SummaryNotes summary={summary} />
      </Column>
    </Page>
  );
}
