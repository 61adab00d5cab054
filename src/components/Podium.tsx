import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/hooks/appContext';
import { formatOwnSteps, formatPoints, formatSteps } from '@/lib/format';
import { getStandingName } from '@/lib/seasonLabels';
import { COMPACT_MAX_FONT_SCALE, getTint, radii, space, usePalette } from '@/theme';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Column, Row } from './Flex';
import { GradientFill } from './GradientFill';

interface PodiumEntry {
  rank: number;
  userId: string;
  displayName: string;
  points: number;
  steps?: number;
}

interface PodiumStepProps {
  entry: PodiumEntry;
  showsSteps: boolean;
}

function PodiumStep({ entry, showsSteps }: PodiumStepProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { rank, userId } = entry;
  const displayName = getStandingName(entry);
  const points = formatPoints(entry.points);
  const formatTotal = userId === useAccount().userId ? formatOwnSteps : formatSteps;
  const steps = showsSteps && entry.steps ? formatTotal(entry.steps) : undefined;
  const standing = { rank, name: displayName, points };
  const stepStyle = [styles.step, { height: 92 - rank * 16 }];
  return (
    <Column
      accessible
      role="img"
      aria-label={
        steps ? t('standingWithStepsLabel', { ...standing, steps }) : t('standingLabel', standing)
      }
      align="center"
      fills
      style={styles.column}
    >
      <Avatar id={userId} name={displayName} size={rank === 1 ? 60 : 48} />
      <AppText
        variant="smallStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {displayName}
      </AppText>
      <AppText
        variant="note"
        tone="textMuted"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {points}
      </AppText>
      {steps && (
        <AppText
          variant="tiny"
          tone="textMuted"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {steps}
        </AppText>
      )}
      {rank === 1 ? (
        <GradientFill style={stepStyle}>
          <AppText variant="figure" tone="onAccent">
            {rank}
          </AppText>
        </GradientFill>
      ) : (
        <View style={[stepStyle, { backgroundColor: getTint(palette.accent) }]}>
          <AppText
            variant="figureSmall"
            tone="accent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {rank}
          </AppText>
        </View>
      )}
    </Column>
  );
}

export const PODIUM_SIZE = 3;

/** The first three of a ranked list, with the leader in the middle, or everyone in a larger tie for first. */
export function Podium({ rows }: { rows: readonly PodiumEntry[] }): ReactElement {
  const leaders = rows.filter(({ rank }) => rank === 1);
  const entries =
    leaders.length > PODIUM_SIZE
      ? leaders
      : [rows[1], rows[0], rows[2]].filter((entry) => entry !== undefined);
  // Equal points share a rank, so only the step totals tell those entries apart.
  const hasTie = entries.some((entry) =>
    rows.some((row) => row !== entry && row.rank === entry.rank),
  );
  return (
    <Row align="flex-end" justify="center" gap={space.x2} wraps>
      {entries.map((entry) => (
        <PodiumStep key={entry.userId} entry={entry} showsSteps={hasTie} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: '22%', maxWidth: 140 },
  name: { marginTop: space.x2, maxWidth: '100%' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.x2,
    borderRadius: radii.field,
  },
});
