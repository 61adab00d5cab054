import type { Challenge } from '@wayfellow/core/contracts/scores';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Ring } from '@/components/Ring';
import { Tag } from '@/components/Tag';
import { useChallengeText } from '@/hooks/useChallengeText';
import { formatProgressPercent } from '@/lib/challengeFigures';
import { COMPACT_MAX_FONT_SCALE, space } from '@/theme';

interface DailyProgressProps {
  challenge: Challenge;
  /** Replaces "Daily challenge". */
  eyebrow?: string;
}

const NARROW_WINDOW_WIDTH = 360;

/** The top of a hero card: the status, the ring, and the verified figure against the target. */
export function DailyProgress({ challenge, eyebrow }: DailyProgressProps): ReactElement {
  const text = useChallengeText(challenge);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { verifiedValue, target, status } = challenge;
  const percent = formatProgressPercent(verifiedValue, target);

  return (
    <Column gap={space.x3}>
      <Row gap={space.x2}>
        <Column fills>
          <AppText
            variant="eyebrow"
            tone="onAccent"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {eyebrow ?? text.period}
          </AppText>
        </Column>
        <Tag label={text.status} tone="onAccent" />
      </Row>
      <Row gap={space.x4}>
        <Ring
          fraction={verifiedValue / target}
          size={isNarrow ? 84 : 104}
          tone="onAccent"
          label={percent}
        >
          {status === 'completed' ? (
            <Icon name="checkmark" tone="onAccent" size={44} />
          ) : (
            <AppText variant="figureSmall" tone="onAccent" maxFontSizeMultiplier={1.2}>
              {percent}
            </AppText>
          )}
        </Ring>
        <Column fills>
          <AppText
            variant={isNarrow ? 'figure' : 'figureLarge'}
            tone="onAccent"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {text.value}
          </AppText>
          <AppText variant="smallStrong" tone="onAccent">
            {text.ofTarget}
          </AppText>
          {status !== 'missed' && (
            <AppText variant="note" tone="onAccent">
              {text.remainderOrReward}
            </AppText>
          )}
        </Column>
      </Row>
    </Column>
  );
}
