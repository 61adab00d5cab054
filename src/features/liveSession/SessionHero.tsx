import type { Challenges } from '@wayfellow/core/contracts/scores';
import type { DatedTotals, LiveSession } from '@wayfellow/core/live/session';
import { estimateDayTotals } from '@wayfellow/core/live/sessionFigures';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { HeroCard } from '@/components/HeroCard';
import { Ring } from '@/components/Ring';
import { Tag } from '@/components/Tag';
import { useUser } from '@/hooks/appContext';
import { useChallenges, useSelectedGroup } from '@/hooks/queries';
import { useSessionController } from '@/hooks/useLiveSession';
import { formatCount, formatMetricValue, formatSteps } from '@/lib/format';
import { space } from '@/theme';
import { formatDuration } from './formatDuration';

interface HeroProps {
  session: LiveSession;
}

interface TargetProgress {
  fraction: number;
  caption: string;
}

const RING_SIZE = 220;

function Hero({ session, progress }: HeroProps & { progress?: TargetProgress }): ReactElement {
  const { t } = useTranslation('liveSession');
  const steps = Math.round(session.steps);
  return (
    <HeroCard>
      <Row justify="space-between" gap={space.x2} wraps>
        <Tag
          label={t(`status.${session.status}`)}
          icon={session.status === 'running' ? 'radio-button-on' : 'pause'}
          tone="onAccent"
        />
        <AppText variant="figure" tone="onAccent" role="timer">
          {formatDuration(session.activeMs)}
        </AppText>
      </Row>
      <Column align="center" gap={space.x4}>
        <Ring
          fraction={progress?.fraction ?? 0}
          size={RING_SIZE}
          tone="onAccent"
          label={formatSteps(steps)}
        >
          <AppText variant="figureLarge" tone="onAccent" maxFontSizeMultiplier={1}>
            {formatCount(steps)}
          </AppText>
          <AppText variant="smallStrong" tone="onAccent">
            {t('figures.steps', { count: steps })}
          </AppText>
        </Ring>
        {progress && (
          <AppText variant="smallStrong" tone="onAccent" isCentered>
            {progress.caption}
          </AppText>
        )}
      </Column>
    </HeroCard>
  );
}

function toDatedTotals({ date, steps, distanceM, daily }: Challenges): DatedTotals {
  return { date, steps, distanceM, dayEnd: Date.parse(daily.endsAt) };
}

function TargetHero({ session, groupId }: HeroProps & { groupId: string }): ReactElement {
  const { t } = useTranslation('liveSession');
  const { distanceUnits } = useUser();
  const controller = useSessionController();
  const challenges = useChallenges(groupId).data;

  useEffect(() => {
    if (challenges) controller.reportVerifiedTotals(toDatedTotals(challenges));
  }, [controller, challenges]);

  function describeProgress(verified: Challenges): TargetProgress {
    const { steps, distanceM } = estimateDayTotals(session, toDatedTotals(verified));
    const { metric, target } = verified.daily;
    const fraction = (metric === 'steps' ? steps : distanceM) / target;
    const caption = t(fraction >= 1 ? 'target.reached' : 'target.progress', {
      value:
        metric === 'steps'
          ? formatCount(steps)
          : formatMetricValue(distanceM, metric, distanceUnits),
      target: formatMetricValue(target, metric, distanceUnits),
    });
    return { fraction, caption };
  }

  return <Hero session={session} progress={challenges && describeProgress(challenges)} />;
}

/** The timer, and the session's steps inside the ring toward the selected group's daily target. */
export function SessionHero({ session }: HeroProps): ReactElement {
  const group = useSelectedGroup();
  return group ? <TargetHero session={session} groupId={group.id} /> : <Hero session={session} />;
}
