import type { NewTeam, TeamStanding } from '../contracts/teams';
import type { IsoDate } from '../dates';

export const MIN_TEAM_COUNT = 2;
export const MAX_TEAM_COUNT = 6;

/** In the order in which teams get them by default. */
export const TEAM_COLORS = ['blue', 'red', 'green', 'gold', 'pink', 'slate'] as const;

export type TeamColor = (typeof TEAM_COLORS)[number];

interface Lineup {
  userIds: string[];
}

export function canChangeTeams(
  { type, startDate }: { type: string; startDate: IsoDate },
  today: IsoDate,
): boolean {
  return type === 'championship' && today <= startDate;
}

export function findMemberTeam(
  teams: readonly TeamStanding[],
  userId: string,
): TeamStanding | undefined {
  return teams.find(({ members }) => members.some((member) => member.userId === userId));
}

export function toNewTeam({ name, color, members }: TeamStanding): NewTeam {
  return { name, color, userIds: members.map(({ userId }) => userId) };
}

export function listLineupMembers<Member extends { userId: string }>(
  { userIds }: Lineup,
  members: readonly Member[],
): Member[] {
  return members.filter(({ userId }) => userIds.includes(userId));
}

/** The first of several that are equally small. */
export function findSmallestTeam<Team extends Lineup>(teams: readonly Team[]): Team | undefined {
  const minSize = Math.min(...teams.map(({ userIds }) => userIds.length));
  return teams.find(({ userIds }) => userIds.length === minSize);
}

/** Drops the ids that are not in `memberIds`, and adds each unassigned member to the smallest team. */
export function assignMembers<Team extends Lineup>(
  teams: readonly Team[],
  memberIds: readonly string[],
): Team[] {
  const assignedTeams = teams.map((team) => ({
    ...team,
    userIds: team.userIds.filter((userId) => memberIds.includes(userId)),
  }));
  for (const memberId of memberIds) {
    if (assignedTeams.some(({ userIds }) => userIds.includes(memberId))) continue;
    findSmallestTeam(assignedTeams)?.userIds.push(memberId);
  }
  return assignedTeams;
}

export function findUnusedColor(teams: readonly { color?: TeamColor }[]): TeamColor {
  return TEAM_COLORS.find((color) => teams.every((team) => team.color !== color)) ?? 'slate';
}

export function assignColors<Team extends { color?: TeamColor }>(
  teams: readonly Team[],
): (Team & { color: TeamColor })[] {
  const coloredTeams: (Team & { color: TeamColor })[] = [];
  for (const team of teams) {
    const color = team.color ?? findUnusedColor([...teams, ...coloredTeams]);
    coloredTeams.push({ ...team, color });
  }
  return coloredTeams;
}
