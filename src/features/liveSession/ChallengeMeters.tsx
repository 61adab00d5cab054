import type { Challenge } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { useChallenges } from '@/hooks/queries';
import { useChallengeText } from '@/hooks/useChallengeText';
import { space } from '@/theme';

function ChallengeMeter({ challenge }: { challenge: Challenge }): ReactElement {
  const text = useChallengeText(challenge);
  const tone = challenge.status === 'completed' ? 'done' : 'accent';
  return (
    <Column accessible gap={space.x2}>
      <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
        <AppText variant="smallStrong">{text.period}</AppText>
        <AppText variant="noteStrong" tone={tone}>
          {text.remainderOrReward}
        </AppText>
      </Row>
      <Meter fraction={challenge.verifiedValue / challenge.target} tone={tone} />
      <AppText variant="note" tone="textMuted">
        {text.value} {text.ofTarget}
      </AppText>
    </Column>
  );
}

/** The group's verified progress, which grows when the walk's verdict arrives. */
export function ChallengeMeters({ groupId }: { groupId: string }): ReactElement | null {
  const challenges = useChallenges(groupId).data;
  if (!challenges) return null;
  return (
    <Panel style={{ gap: space.x4 }}>
      <ChallengeMeter challenge={challenges.daily} />
      <ChallengeMeter challenge={challenges.weekly} />
    </Panel>
  );
}
