import type { RejectReason } from '@wayfellow/core/contracts/evidence';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { WalkOutcome, WalkVerdicts } from '@/client/liveSession/liveSessionStore';
import { Callout } from '@/components/Callout';
import { useQueuedWalks } from '@/hooks/useLiveSession';
import { QueuedWalkCallout } from './QueuedWalkCallout';

function listRejectReasons({ records, hasUnsentSteps }: WalkVerdicts): RejectReason[] {
  const reasons = new Set(records.flatMap((record) => record.rejectReason ?? []));
  if (hasUnsentSteps) reasons.add('outside_window');
  return [...reasons];
}

function VerdictCallouts({ verdicts }: { verdicts: WalkVerdicts }): ReactElement {
  const { t } = useTranslation(['liveSession', 'common']);
  const isVerified = verdicts.records.some((record) => record.verdict === 'verified');
  const reasons = listRejectReasons(verdicts);
  const verdictTitle = t(isVerified ? 'verdict.verified' : 'verdict.rejected');

  useEffect(() => AccessibilityInfo.announceForAccessibility(verdictTitle), [verdictTitle]);

  return (
    <>
      {isVerified && (
        <Callout
          icon="checkmark-circle"
          tone="done"
          title={verdictTitle}
          message={t(
            reasons.length > 0 ? 'verdict.partlyVerifiedMessage' : 'verdict.verifiedMessage',
          )}
        />
      )}
      {reasons.length > 0 && (
        <Callout
          icon="remove-circle"
          tone={isVerified ? 'textMuted' : 'danger'}
          title={isVerified ? t('verdict.partlyRejected') : verdictTitle}
          message={reasons.map((reason) => t(`common:rejectReasons.${reason}`)).join(' ')}
        />
      )}
    </>
  );
}

/** Pending while the walk is queued or being verified, and then the verdict with its reason. */
export function WalkVerdict({ outcome }: { outcome: WalkOutcome }): ReactElement {
  const { t } = useTranslation('liveSession');
  const write = useQueuedWalks().find(({ payload }) => payload.sessionId === outcome.sessionId);
  if (write) return <QueuedWalkCallout write={write} />;
  if (outcome.verdicts) return <VerdictCallouts verdicts={outcome.verdicts} />;
  return <Callout icon="time" title={t('verdict.pending')} message={t('verdict.checking')} />;
}
