import type { Standings } from '@wayfellow/core/contracts/seasons';
import type { TeamStanding } from '@wayfellow/core/contracts/teams';
import { findMemberTeam } from '@wayfellow/core/teams/lineup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { useAccount } from '@/hooks/appContext';
import { formatCount } from '@/lib/format';
import { space } from '@/theme';
import { TeamBar } from './TeamBar';

interface ShareRowProps {
  name: string;
  /** Undefined while the team has no points. */
  percent?: number;
  avatar: ReactNode;
}

/** Divided among the teams, so that a large group's race stays in view. */
const INITIAL_ROW_COUNT = 8;
const AVATAR_SIZE = 28;

function ShareRow({ name, percent, avatar }: ShareRowProps): ReactElement {
  const { t } = useTranslation('teams');
  return (
    <Row
      accessible
      role="group"
      aria-label={percent === undefined ? name : t('shares.label', { name, percent })}
      gap={space.x3}
    >
      <Column style={{ marginHorizontal: 6 }}>{avatar}</Column>
      <Column fills>
        <AppText variant="small">{name}</AppText>
      </Column>
      {percent !== undefined && (
        <AppText variant="smallStrong" tone="textMuted">
          {t('shares.percent', { percent })}
        </AppText>
      )}
    </Row>
  );
}

function MemberShares({
  team,
  initialRowCount,
}: {
  team: TeamStanding;
  initialRowCount: number;
}): ReactElement {
  const { t } = useTranslation(['teams', 'common']);
  const { userId: viewerId } = useAccount();
  const [isExpanded, setIsExpanded] = useState(false);
  const { members, formerSharePercent } = team;
  const visibleMembers = members.filter(
    ({ userId }, index) => isExpanded || index < initialRowCount || userId === viewerId,
  );
  const total = formatCount(members.length);

  return (
    <Column gap={space.x2}>
      {members.length === 0 && team.points === 0 && (
        <AppText variant="note" tone="textMuted">
          {t('noMembers')}
        </AppText>
      )}
      {team.points > 0 && (
        <AppText variant="note" tone="textMuted">
          {t('shares.title')}
        </AppText>
      )}
      {visibleMembers.map(({ userId, displayName, sharePercent }) => (
        <ShareRow
          key={userId}
          name={userId === viewerId ? t('common:you') : displayName}
          percent={team.points > 0 ? sharePercent : undefined}
          avatar={<Avatar id={userId} name={displayName} size={AVATAR_SIZE} />}
        />
      ))}
      {formerSharePercent > 0 && (
        <ShareRow
          name={t('shares.former')}
          percent={formerSharePercent}
          avatar={<IconTile name="people" tone="textMuted" size={AVATAR_SIZE} />}
        />
      )}
      {visibleMembers.length < members.length && (
        <Button
          label={t('shares.showAll', { total })}
          accessibilityLabel={t('shares.showAllLabel', { total, team: team.name })}
          variant="plain"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

/** Each team with its members' shares. Renders nothing for a season without teams. */
export function TeamStandings({
  standings: { teams },
}: {
  standings: Standings;
}): ReactElement | null {
  const { t } = useTranslation('teams');
  const { userId } = useAccount();
  if (!teams?.length) return null;
  const ownTeam = findMemberTeam(teams, userId);

  return (
    <Section title={t('title')}>
      {teams.map((team) => (
        <Panel key={team.name}>
          <TeamBar team={team} teams={teams} isOwn={team === ownTeam} />
          <MemberShares
            team={team}
            initialRowCount={Math.round(INITIAL_ROW_COUNT / teams.length)}
          />
        </Panel>
      ))}
      <AppText variant="note" tone="textMuted">
        {t('rule')}
      </AppText>
    </Section>
  );
}
