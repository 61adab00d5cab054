import type { GroupOverview } from '@wayfellow/core/contracts/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { TeamName } from '@/components/teams/TeamMarks';
import { TEAM_SYMBOLS } from '@/components/teams/teamSymbols';
import { formatCount } from '@/lib/format';
import { describeTeam, describeTeamRace } from '@/lib/teamLabels';
import { space } from '@/theme';

/** The viewer's team beside its best rival. A tap opens the championship. */
export function TeamRaceCard({ overview }: { overview: GroupOverview }): ReactElement | null {
  const { season, teamRace } = overview.standing;
  if (!season || !teamRace) return null;
  const { ownTeam, rival } = teamRace;
  const headline = describeTeamRace(ownTeam, rival);
  const maxPoints = Math.max(ownTeam.points, rival.points, 1);

  return (
    <Tappable
      aria-label={[headline, describeTeam(ownTeam, true), describeTeam(rival, false)].join('. ')}
      onPress={() => router.navigate(`/seasons/${season.id}?groupId=${overview.groupId}`)}
    >
      <Panel style={{ gap: space.x2, paddingVertical: space.x3 }}>
        <Row gap={space.x2}>
          <Column fills>
            <AppText variant="smallStrong">{headline}</AppText>
          </Column>
          <Icon name="chevron-forward" tone="textFaint" size={18} />
        </Row>
        <Row gap={space.x4} align="flex-end" style={{ marginBottom: space.x1 }}>
          {[ownTeam, rival].map((team) => (
            <Column key={team.name} fills gap={space.x1}>
              <Row justify="space-between" gap={space.x1}>
                <TeamName team={team} />
                <AppText variant="noteStrong">{formatCount(team.points)}</AppText>
              </Row>
              <Meter fraction={team.points / maxPoints} tone={TEAM_SYMBOLS[team.color].tone} />
            </Column>
          ))}
        </Row>
      </Panel>
    </Tappable>
  );
}
