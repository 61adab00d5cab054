import { MINUTE_MS } from '@wayfellow/core/dates';
import type { LiveSession } from '@wayfellow/core/live/session';
import { getTimeWithoutStepsMs, isAboveWalkingSpeed } from '@wayfellow/core/live/sessionFigures';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Column } from '@/components/Flex';
import { Page } from '@/components/Page';
import { useLiveSessionState } from '@/hooks/useLiveSession';
import { useNow } from '@/hooks/useNow';
import { formatTimeAgo } from '@/lib/format';
import { space } from '@/theme';
import { LocationAccessCallout, MotionAccessCallout } from './AccessCallouts';
import { DistanceTiles } from './DistanceTiles';
import { PocketLock } from './PocketLock';
import { SessionControls } from './SessionControls';
import { SessionHero } from './SessionHero';

const MIN_MINUTES_WITHOUT_STEPS = 2;

function InterruptionCallout({ stoppedAt }: { stoppedAt: number }): ReactElement {
  const { t } = useTranslation('liveSession');
  const timeAgo = formatTimeAgo(stoppedAt, useNow());
  return (
    <Callout
      icon="bookmark"
      title={t('interrupted.title')}
      message={t('interrupted.message', { timeAgo })}
    />
  );
}

function MovementCallout({ session }: { session: LiveSession }): ReactElement | null {
  const { t } = useTranslation('liveSession');
  if (isAboveWalkingSpeed(session)) {
    return <Callout icon="bus" title={t('tooFast.title')} message={t('tooFast.message')} />;
  }
  const count = Math.floor(getTimeWithoutStepsMs(session) / MINUTE_MS);
  return count < MIN_MINUTES_WITHOUT_STEPS ? null : (
    <Callout
      icon="hourglass"
      title={t('noSteps.title', { count })}
      message={t('noSteps.message')}
    />
  );
}

export function ActiveSession({ session }: { session: LiveSession }): ReactElement {
  const { t } = useTranslation('liveSession');
  const hasSaveFailed = useLiveSessionState((state) => state.hasSaveFailed);
  const hasLocationAccess = useLiveSessionState((state) => state.locationAccess === 'granted');
  const [isLocked, setIsLocked] = useState(false);

  return (
    <Page
      title={t('title')}
      actions={
        session.status === 'running' && (
          <Button
            icon="lock-closed"
            label={t('lock.action')}
            accessibilityLabel={t('lock.title')}
            variant="tinted"
            isCompact
            onPress={() => setIsLocked(true)}
          />
        )
      }
      footer={<SessionControls status={session.status} />}
    >
      <Column gap={space.x4}>
        {hasSaveFailed && (
          <Callout
            icon="alert-circle"
            tone="danger"
            title={t('saveFailed.title')}
            message={t('saveFailed.message')}
          />
        )}
        <MotionAccessCallout />
        {session.status === 'interrupted' && (
          <InterruptionCallout stoppedAt={session.previousSegment.end} />
        )}
        <SessionHero session={session} />
        {(hasLocationAccess || session.distanceM > 0) && (
          <DistanceTiles distanceM={session.distanceM} durationMs={session.activeMs} />
        )}
        <MovementCallout session={session} />
        <LocationAccessCallout />
      </Column>
      {isLocked && <PocketLock session={session} onUnlock={() => setIsLocked(false)} />}
    </Page>
  );
}
