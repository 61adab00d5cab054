import type { TeamLabel } from '@wayfellow/core/contracts/teams';
import type { TeamColor } from '@wayfellow/core/teams/lineup';
import type { ReactElement } from 'react';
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
