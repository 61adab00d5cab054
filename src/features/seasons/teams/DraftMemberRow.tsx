import type { StepAverage } from '@wayfellow/core/contracts/teams';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { TeamName } from '@/components/teams/TeamMarks';
import { TEAM_SYMBOLS } from '@/components/teams/teamSymbols';
import { useAccount } from '@/hooks/appContext';
import { formatOwnSteps, formatSteps } from '@/lib/format';
import { getTint, radii, space, usePalette } from '@/theme';
import type { DraftTeam } from './useTeamsForm';

interface DraftMemberRowProps {
  member: StepAverage;
  otherTeams: readonly DraftTeam[];
  onMove(team: DraftTeam): void;
}

/** A tap moves the member to the other team, or offers the others if there are several. */
export function DraftMemberRow({ member, otherTeams, onMove }: DraftMemberRowProps): ReactElement {
  const { t } = useTranslation('teams');
  const palette = usePalette();
  const [isChoosing, setIsChoosing] = useState(false);
  const { userId, displayName: name, averageSteps } = member;
  const onlyTeam = otherTeams.length === 1 ? otherTeams[0] : undefined;
  const action = onlyTeam
    ? t('editor.moveTo', { name, team: onlyTeam.name })
    : t('editor.move', { name });
  const formatAverage = userId === useAccount().userId ? formatOwnSteps : formatSteps;
  const average =
    averageSteps === null
      ? t('editor.noAverage')
      : t('editor.average', { steps: formatAverage(averageSteps) });

  return (
    <Column gap={space.x1}>
      <Tappable
        aria-label={[action, average].join(', ')}
        aria-expanded={onlyTeam ? undefined : isChoosing}
        onPress={() => (onlyTeam ? onMove(onlyTeam) : setIsChoosing(!isChoosing))}
      >
        <Row gap={space.x3}>
          <Avatar id={userId} name={name} size={32} />
          <Column fills>
            <AppText variant="smallStrong">{name}</AppText>
            <AppText variant="note" tone="textMuted">
              {average}
            </AppText>
          </Column>
          <Icon name="swap-vertical" tone="textFaint" size={18} />
        </Row>
      </Tappable>
      {isChoosing && !onlyTeam && (
        <Row wraps gap={space.x2}>
          {otherTeams.map((team) => (
            <Tappable
              key={team.color}
              aria-label={t('editor.moveTo', { name, team: team.name })}
              onPress={() => onMove(team)}
              style={[
                styles.option,
                { backgroundColor: getTint(palette[TEAM_SYMBOLS[team.color].tone]) },
              ]}
            >
              <TeamName team={team} />
            </Tappable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { maxWidth: '100%', borderRadius: radii.capsule, paddingHorizontal: space.x4 },
});
