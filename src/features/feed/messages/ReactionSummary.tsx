import { groupBy } from '@wayfellow/core/collections';
import type { Reaction } from '@wayfellow/core/contracts/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useAccount } from '@/hooks/appContext';
import { formatCount } from '@/lib/format';
import { getTint, radii, space, usePalette } from '@/theme';

interface ReactionSummaryProps {
  reactions: Reaction[];
  /** The viewer's own reaction is still in the write queue. */
  isPending: boolean;
  onPress(): void;
}

/** A chip for each emoji with its count. The viewer's own is outlined. */
export function ReactionSummary({
  reactions,
  isPending,
  onPress,
}: ReactionSummaryProps): ReactElement {
  const { t } = useTranslation('feed');
  const { userId } = useAccount();
  const palette = usePalette();
  const ownColors = { backgroundColor: getTint(palette.accent), borderColor: palette.accent };
  const otherColors = { backgroundColor: palette.panel, borderColor: palette.border };
  const chips = [...groupBy(reactions, ({ emoji }) => emoji)].map(([emoji, matching]) => ({
    label: `${emoji} ${formatCount(matching.length)}`,
    isOwn: matching.some((reaction) => reaction.userId === userId),
  }));
  const summary = chips.map((chip) => chip.label).join(', ');

  return (
    <Tappable
      aria-label={t(isPending ? 'reactions.pendingSummary' : 'reactions.summary', { summary })}
      onPress={onPress}
      style={styles.summary}
    >
      <Row gap={space.x1} wraps>
        {chips.map(({ label, isOwn }) => (
          <Row key={label} gap={space.x1} style={[styles.chip, isOwn ? ownColors : otherColors]}>
            <AppText variant="noteStrong">{label}</AppText>
            {isOwn && isPending && <Icon name="time-outline" tone="textMuted" size={14} />}
          </Row>
        ))}
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: '100%', justifyContent: 'flex-start', paddingTop: space.x1 },
  chip: { borderRadius: radii.capsule, borderWidth: 1, paddingHorizontal: 10, paddingVertical: 6 },
});
