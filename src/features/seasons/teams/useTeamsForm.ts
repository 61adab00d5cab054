import { newTeamsSchema, type NewTeam, type StepAverage } from '@wayfellow/core/contracts/teams';
import { balanceTeams } from '@wayfellow/core/teams/balance';
import {
  assignColors,
  assignMembers,
  findUnusedColor,
  MIN_TEAM_COUNT,
  TEAM_COLORS,
  type TeamColor,
} from '@wayfellow/core/teams/lineup';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { createFormResolver } from '@/lib/formResolver';

export type DraftTeam = Required<NewTeam>;

export interface TeamsFormOptions {
  /** By default, two balanced teams. */
  initialTeams?: readonly NewTeam[];
  /** Keeps only the names and colours of `initialTeams`. */
  startsBalanced?: boolean;
}

export interface TeamsForm {
  form: UseFormReturn<{ teams: NewTeam[] }>;
  /** The form's teams, adjusted for anyone who has joined or left since it opened. */
  teams: DraftTeam[];
  balanceMembers(): void;
  setTeamCount(count: number): void;
  setColor(teamIndex: number, color: TeamColor): void;
  moveMember(userId: string, teamIndex: number): void;
}

const resolver = createFormResolver(z.object({ teams: newTeamsSchema }));

function getDefaultName(color: TeamColor): string {
  return t(`teams:defaultNames.${color}`);
}

function createTeam(color: TeamColor): DraftTeam {
  return { name: getDefaultName(color), color, userIds: [] };
}

/** A name that the owner has not changed follows the colour. */
function recolorTeam(team: DraftTeam, color: TeamColor): DraftTeam {
  const name = team.name === getDefaultName(team.color) ? getDefaultName(color) : team.name;
  return { ...team, name, color };
}

function applyBalance(teams: readonly NewTeam[], members: readonly StepAverage[]): NewTeam[] {
  const lineups = balanceTeams(members, teams.length);
  return teams.map((team, index) => ({ ...team, userIds: lineups[index] ?? [] }));
}

export function useTeamsForm(
  members: readonly StepAverage[],
  { initialTeams, startsBalanced = !initialTeams }: TeamsFormOptions,
): TeamsForm {
  const [defaultValues] = useState(() => {
    const teams = initialTeams ?? TEAM_COLORS.slice(0, MIN_TEAM_COUNT).map(createTeam);
    return { teams: startsBalanced ? applyBalance(teams, members) : [...teams] };
  });
  // Once the owner has placed someone, a new team count no longer rebalances.
  const [isBalanced, setIsBalanced] = useState(startsBalanced);
  const form = useForm({ resolver, defaultValues });
  const formTeams = useWatch({ control: form.control, name: 'teams' });
  const teams = assignMembers(
    assignColors(formTeams),
    members.map(({ userId }) => userId),
  );
  const { isSubmitted } = form.formState;
  // Renaming one team can resolve another's error, but the form revalidates only the edited field.
  useEffect(() => {
    if (isSubmitted) void form.trigger();
  }, [form, formTeams, isSubmitted]);

  function setTeams(newTeams: NewTeam[]): void {
    form.setValue('teams', newTeams, { shouldDirty: true });
  }

  return {
    form,
    teams,
    balanceMembers() {
      setIsBalanced(true);
      setTeams(applyBalance(teams, members));
    },
    setTeamCount(count) {
      const resizedTeams = [...teams, createTeam(findUnusedColor(teams))].slice(0, count);
      setTeams(isBalanced ? applyBalance(resizedTeams, members) : resizedTeams);
    },
    setColor(teamIndex, color) {
      const previousColor = teams[teamIndex]?.color ?? color;
      setTeams(
        teams.map((team, index) => {
          if (index === teamIndex) return recolorTeam(team, color);
          return team.color === color ? recolorTeam(team, previousColor) : team;
        }),
      );
    },
    moveMember(userId, teamIndex) {
      setIsBalanced(false);
      setTeams(
        teams.map((team, index) => {
          const userIds = team.userIds.filter((id) => id !== userId);
          return { ...team, userIds: index === teamIndex ? [...userIds, userId] : userIds };
        }),
      );
    },
  };
}
