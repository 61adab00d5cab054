import type { TeamScore } from '@wayfellow/core/contracts/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Meter } from '@/components/Meter';
import { TeamTile } from '@/components/teams/TeamMarks';
import { TEAM_SYMBOLS } from '@/components/teams/teamSymbols';
import { formatCount } from '@/lib/format';
import { describeTeam } from '@/lib/teamLabels';
import { COMPACT_MAX_FONT_SCALE, space } from '@/theme';

interface TeamBarProps {
  team: TeamScore;
  /** All of the season's teams. The best one's bar is full. */
  teams: readonly TeamScore[];
  isOwn: boolean;
}

export function TeamBar({ team, teams, isOwn }: TeamBarProps): ReactElement {
  const { t } = useTranslation('teams');
  const { tone } = TEAM_SYMBOLS[team.color];
  const maxPoints = Math.max(1, ...teams.map(({ points }) => points));
  return (
    <Row accessible role="group" aria-label={describeTeam(team, isOwn)} gap={space.x3}>
      <TeamTile color={team.color} />
      <Column fills gap={space.x1}>
        <Row gap={space.x2} align="flex-end">
          <Row fills wraps align="baseline" style={{ columnGap: space.x2 }}>
            <AppText variant="smallStrong" style={{ flexShrink: 1 }}>
              {team.name}
            </AppText>
            {isOwn && (
              <AppText variant="noteStrong" tone={tone}>
                {t('own')}
              </AppText>
            )}
          </Row>
          <AppText variant="figureSmall" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatCount(team.points)}
          </AppText>
        </Row>
        <Meter fraction={team.points / maxPoints} tone={tone} />
      </Column>
    </Row>
  );
}
