import type { StepAverage } from '@wayfellow/core/contracts/teams';
import { calculateMeanSteps } from '@wayfellow/core/teams/balance';
import { listLineupMembers } from '@wayfellow/core/teams/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Flex';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { Tappable } from '@/components/Tappable';
import { TeamTile } from '@/components/teams/TeamMarks';
import { TEAM_SYMBOLS } from '@/components/teams/teamSymbols';
import { formatSteps } from '@/lib/format';
import { space } from '@/theme';
import { DraftMemberRow } from './DraftMemberRow';
import { TeamColorPicker } from './TeamColorPicker';
import type { DraftTeam, TeamsForm } from './useTeamsForm';

interface DraftTeamCardProps {
  editor: TeamsForm;
  team: DraftTeam;
  groupMembers: readonly StepAverage[];
}

/** In a larger group the member lists start collapsed, so that all teams are in reach. */
const MAX_EXPANDED_GROUP_SIZE = 12;

export function DraftTeamCard({ editor, team, groupMembers }: DraftTeamCardProps): ReactElement {
  const { t } = useTranslation('teams');
  const [isPickingColor, setIsPickingColor] = useState(false);
  const [isExpanded, setIsExpanded] = useState(groupMembers.length <= MAX_EXPANDED_GROUP_SIZE);
  const index = editor.teams.indexOf(team);
  const colorLabel = t('editor.color', { number: index + 1 });
  const members = listLineupMembers(team, groupMembers);
  const meanSteps = calculateMeanSteps(members);

  return (
    <Panel
      role="group"
      aria-label={t('label', { name: team.name })}
      style={{ gap: space.x2, padding: space.x3 }}
    >
      <FormField
        control={editor.form.control}
        name={`teams.${index}.name`}
        label={t('editor.name', { number: index + 1 })}
        autoCapitalize="words"
        returnKeyType="done"
        prefix={
          <Tappable
            aria-label={[colorLabel, t(`colors.${team.color}`)].join(', ')}
            aria-expanded={isPickingColor}
            onPress={() => setIsPickingColor(!isPickingColor)}
            style={{ paddingLeft: 6 }}
          >
            <Row gap={2}>
              <TeamTile color={team.color} size={36} />
              <Icon name="caret-down" tone="textFaint" size={11} />
            </Row>
          </Tappable>
        }
      />
      {isPickingColor && (
        <TeamColorPicker
          label={colorLabel}
          value={team.color}
          onChange={(color) => {
            editor.setColor(index, color);
            setIsPickingColor(false);
          }}
        />
      )}
      {members.length === 0 ? (
        <AppText variant="note" tone="textMuted">
          {t('noMembers')}
        </AppText>
      ) : (
        <Tappable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Row gap={space.x2}>
            <Row fills wraps style={{ columnGap: space.x2 }}>
              <AppText variant="noteStrong" tone={TEAM_SYMBOLS[team.color].tone}>
                {t('memberCount', { count: members.length })}
              </AppText>
              {meanSteps !== null && (
                <AppText variant="note" tone="textMuted">
                  {t('editor.average', { steps: formatSteps(Math.round(meanSteps)) })}
                </AppText>
              )}
            </Row>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="textFaint" size={18} />
          </Row>
        </Tappable>
      )}
      {isExpanded &&
        members.map((member) => (
          <DraftMemberRow
            key={member.userId}
            member={member}
            otherTeams={editor.teams.filter((otherTeam) => otherTeam !== team)}
            onMove={(newTeam) => editor.moveMember(member.userId, editor.teams.indexOf(newTeam))}
          />
        ))}
    </Panel>
  );
}
