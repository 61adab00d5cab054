import type { Highlight } from '@wayfellow/core/contracts/highlights';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon, type IconName } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { getTint, radii, space, usePalette, type Tone } from '@/theme';

interface HighlightCardProps {
  /** Undefined for the card that stands for several. */
  type?: Highlight['type'];
  text: string;
  onPress(): void;
}

const SYMBOLS: Record<Highlight['type'], [IconName, Tone]> = {
  joined: ['person-add', 'distance'],
  streak: ['flame', 'accent'],
  best_day: ['star', 'accent'],
  all_completed: ['checkmark-done', 'done'],
  new_leader: ['trending-up', 'accent'],
  waypoint: ['trail-sign', 'distance'],
  recap: ['newspaper', 'distance'],
  season_start: ['flag', 'accent'],
  season_result: ['trophy', 'accent'],
  other: ['sparkles', 'textMuted'],
};

export function HighlightCard({ type = 'other', text, onPress }: HighlightCardProps): ReactElement {
  const palette = usePalette();
  const [icon, tone] = SYMBOLS[type];
  return (
    <Tappable onPress={onPress} style={[styles.card, { backgroundColor: getTint(palette[tone]) }]}>
      <Row gap={space.x2}>
        <Icon name={icon} tone={tone} size={18} />
        <AppText variant="smallStrong" style={styles.text}>
          {text}
        </AppText>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: space.x2,
    borderRadius: radii.field,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
  },
  text: { flexShrink: 1 },
});
