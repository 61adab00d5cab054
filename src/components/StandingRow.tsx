import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatCount, formatPoints } from '@/lib/format';
import { getStandingName } from '@/lib/seasonLabels';
import { COMPACT_MAX_FONT_SCALE, getTint, radii, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Column, Row } from './Flex';
import { Icon } from './Icon';

interface StandingRowProps {
  row: { rank: number; userId: string; displayName: string; points: number; streak?: number };
  /** Highlights the row and marks it "You". */
  isViewer: boolean;
  /** A control at the end of the row. */
  children?: ReactNode;
}

/** One member of a ranked list. Screen readers get it as one sentence. */
export function StandingRow({ row, isViewer, children }: StandingRowProps): ReactElement {
  const { t } = useTranslation(['common', 'leaderboard']);
  const palette = usePalette();
  const { rank, userId, points, streak = 0 } = row;
  const displayName = getStandingName(row);
  const labelParts = [
    t('standingLabel', { rank, name: displayName, points: formatPoints(points) }),
    streak > 0 && t('leaderboard:row.streak', { count: streak }),
    isViewer && t('you'),
  ];

  return (
    <Row style={[styles.row, isViewer && { backgroundColor: getTint(palette.accent) }]}>
      <Row
        accessible
        role="group"
        aria-label={labelParts.filter(Boolean).join(', ')}
        fills
        gap={space.x2}
        style={styles.summary}
      >
        <AppText variant="smallStrong" tone="textMuted" isCentered style={styles.rank}>
          {rank}
        </AppText>
        <Avatar id={userId} name={displayName} />
        <Column fills style={styles.name}>
          <AppText variant="smallStrong" numberOfLines={2}>
            {displayName}
          </AppText>
          <Row gap={space.x2}>
            {isViewer && (
              <AppText variant="noteStrong" tone="accent">
                {t('you')}
              </AppText>
            )}
            {streak > 0 && (
              <Row gap={2} fills>
                <Icon name="flame" tone="accent" size={14} />
                <AppText variant="note" tone="textMuted" numberOfLines={1} style={styles.streak}>
                  {t('leaderboard:row.days', { count: streak })}
                </AppText>
              </Row>
            )}
          </Row>
        </Column>
        <Column align="flex-end">
          <AppText variant="figureSmall" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatCount(points)}
          </AppText>
          <AppText variant="tiny" tone="textMuted" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {t('leaderboard:row.points', { count: points })}
          </AppText>
        </Column>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.field },
  summary: { minHeight: 60, padding: space.x2 },
  rank: { minWidth: 22 },
  name: { marginLeft: space.x1 },
  streak: { flexShrink: 1 },
});
