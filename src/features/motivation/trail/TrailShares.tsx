import { sumBy } from '@wayfellow/core/collections';
import type { Trail } from '@wayfellow/core/contracts/motivation';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { useUser } from '@/hooks/appContext';
import { formatCount, formatDistance } from '@/lib/format';
import { moveViewerFirst } from '@/lib/memberNames';
import { space, type Tone } from '@/theme';

const COLLAPSED_ROW_COUNT = 8;

interface ShareRowProps {
  trail: Trail;
  name: string;
  steps: number;
  picture: ReactNode;
  tone: Tone;
}

function ShareRow({ trail, name, steps, picture, tone }: ShareRowProps): ReactElement {
  const { t } = useTranslation('motivation');
  const { distanceUnits } = useUser();
  const totalSteps = trail.formerMemberSteps + sumBy(trail.shares, (share) => share.steps);
  const fraction = steps / Math.max(1, totalSteps);
  const maxSteps = Math.max(1, trail.formerMemberSteps, trail.shares[0]?.steps ?? 0);
  // A fraction of `walkedM`, so that the shares of a finished trail add up to its length.
  const distance = formatDistance(fraction * trail.walkedM, distanceUnits);
  const share = t('trail.share', { distance, percent: formatCount(fraction * 100) });
  return (
    <Row
      accessible
      role="group"
      aria-label={t('labelled', { label: name, value: share })}
      gap={space.x3}
    >
      {picture}
      <Column fills gap={6}>
        <Row justify="space-between" wraps style={{ columnGap: space.x2 }}>
          <AppText variant="smallStrong" numberOfLines={1} style={{ flexShrink: 1 }}>
            {name}
          </AppText>
          <AppText variant="note" tone="textMuted">
            {share}
          </AppText>
        </Row>
        <Meter fraction={steps / maxSteps} tone={tone} />
      </Column>
    </Row>
  );
}

/** Unranked, with the viewer first, so that nobody finds themselves at the bottom. */
export function TrailShares({ trail }: { trail: Trail }): ReactElement {
  const { t } = useTranslation(['motivation', 'common']);
  const viewerId = useUser().id;
  const [isExpanded, setIsExpanded] = useState(false);
  const shares = moveViewerFirst(trail.shares, viewerId);
  const visibleShares = isExpanded ? shares : shares.slice(0, COLLAPSED_ROW_COUNT);
  const isAlone = shares.length === 1;

  return (
    <Section title={t(isAlone ? 'trail.ownShare' : 'trail.shares')} index={2}>
      <Panel style={{ gap: space.x4 }}>
        {visibleShares.map(({ userId, displayName, steps }) => (
          <ShareRow
            key={userId}
            trail={trail}
            name={userId === viewerId ? t('common:you') : displayName}
            steps={steps}
            picture={<Avatar id={userId} name={displayName} />}
            tone={userId === viewerId ? 'accent' : 'distance'}
          />
        ))}
        {trail.formerMemberSteps > 0 && (
          <ShareRow
            trail={trail}
            name={t('trail.formerMembers')}
            steps={trail.formerMemberSteps}
            picture={<IconTile name="footsteps" tone="textFaint" />}
            tone="textFaint"
          />
        )}
        {visibleShares.length < shares.length && (
          <Button
            label={t('showAll', { count: shares.length })}
            variant="tinted"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
        {isAlone && (
          <AppText variant="note" tone="textMuted">
            {t('trail.soloHint')}
          </AppText>
        )}
      </Panel>
    </Section>
  );
}
