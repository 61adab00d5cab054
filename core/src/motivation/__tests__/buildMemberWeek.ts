import type { MemberWeek } from '../improvement';

export function buildMemberWeek(name: string, fields: Partial<MemberWeek> = {}): MemberWeek {
  const emptyWeek = { points: 0, dailySteps: [], earlierSteps: 0, earlierDayCount: 0 };
  return { userId: name, displayName: name, ...emptyWeek, ...fields };
}

/** 28 days at `earlierDailySteps`, then seven at `dailySteps`. */
export function buildSteadyWalker(name: string, earlierDailySteps: number, dailySteps: number) {
  return buildMemberWeek(name, {
    earlierSteps: 28 * earlierDailySteps,
    earlierDayCount: 28,
    dailySteps: Array.from({ length: 7 }, () => dailySteps),
  });
}
