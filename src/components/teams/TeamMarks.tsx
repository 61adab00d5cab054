import type { TeamLabel } from '@wayfellow/core/contracts/teams';
import type { TeamColor } from '@wayfellow/core/teams/lineup';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/theme';
import { AppText } from '../AppText';
import { Row } from '../Flex';
import { Icon, IconTile } from '../Icon';
import { TEAM_SYMBOLS } from './teamSymbols';

export function TeamTile({ color, size }: { color: TeamColor; size?: number }): ReactElement {
  const { icon, tone } = TEAM_SYMBOLS[color];
  return <IconTile name={icon} tone={tone} size={size} />;
}

/** A team's icon and name in its colour, on one line. */
export function TeamName({ team }: { team: TeamLabel }): ReactElement {
  const { icon, tone } = TEAM_SYMBOLS[team.color];
  return (
    <Row gap={3} style={{ flexShrink: 1, maxWidth: '100%' }}>
      <Icon name={icon} tone={tone} size={13} />
      <AppText variant="noteStrong" tone={tone} numberOfLines={1} style={{ flexShrink: 1 }}>
        {team.name}
      </AppText>
    </Row>
  );
}

/** A team's icon on its colour, over the corner of the avatar that shares its parent. */
export function TeamBadge({ color }: { color: TeamColor }): ReactElement {
  const palette = usePalette();
  const { icon, tone } = TEAM_SYMBOLS[color];
  const colors = { backgroundColor: palette[tone], borderColor: palette.raisedPanel };
  return (
    <View style={[styles.badge, colors]}>
      <Icon name={icon} tone="onAccent" size={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -5,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
