import { sumBy } from '../collections';

interface MemberAverage {
  userId: string;
  /** Null for a member with no day to average yet. */
  averageSteps: number | null;
}

/** One position in a team. Members change slots, so team sizes never change. */
interface Slot {
  teamIndex: number;
  member: { userId: string; steps: number };
}

/** The mean of the known averages; null if there is none. */
export function calculateMeanSteps(members: readonly MemberAverage[]): number | null {
  const averages = members.flatMap(({ averageSteps }) => averageSteps ?? []);
  return averages.length === 0 ? null : sumBy(averages, (steps) => steps) / averages.length;
}

/** The swap that most lowers the sum of the squared differences of team averages from `meanSteps`. */
function findBestSwap(
  slots: readonly Slot[],
  meanSteps: number,
): [first: Slot, second: Slot] | undefined {
  const candidates = slots.map((slot) => {
    const team = slots.filter(({ teamIndex }) => teamIndex === slot.teamIndex);
    const offset = sumBy(team, ({ member }) => member.steps) / team.length - meanSteps;
    const getGain = ({ member }: Slot): number =>
      offset ** 2 - (offset + (member.steps - slot.member.steps) / team.length) ** 2;
    return { slot, getGain };
  });

  let bestSwap: [Slot, Slot] | undefined;
  // Above zero, so that a rounding error cannot swap two members forever.
  let bestGain = 1;
  for (const first of candidates) {
    for (const second of candidates) {
      if (first.slot.teamIndex >= second.slot.teamIndex) continue;
      const gain = first.getGain(second.slot) + second.getGain(first.slot);
      if (gain <= bestGain) continue;
      bestGain = gain;
      bestSwap = [first.slot, second.slot];
    }
  }
  return bestSwap;
}

/**
 * Returns each team's user ids. Sizes differ by at most one, and no swap of two members would bring
 * the teams' average steps closer. A member without an average counts as the group's mean.
 */
export function balanceTeams(members: readonly MemberAverage[], teamCount: number): string[][] {
  const meanSteps = calculateMeanSteps(members) ?? 0;
  const slots = members
    .map(({ userId, averageSteps }) => ({ userId, steps: averageSteps ?? meanSteps }))
    .sort((first, second) => second.steps - first.steps)
    .map((member, index): Slot => ({ teamIndex: index % teamCount, member }));

  for (let swap = findBestSwap(slots, meanSteps); swap; swap = findBestSwap(slots, meanSteps)) {
    const [first, second] = swap;
    [first.member, second.member] = [second.member, first.member];
  }
  return Array.from({ length: teamCount }, (_, teamIndex) =>
    slots.filter((slot) => slot.teamIndex === teamIndex).map(({ member }) => member.userId),
  );
}
