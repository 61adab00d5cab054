import { z } from 'zod';
import { metricSchema } from '../challenges';
import { dateSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { evidenceSourceSchema, rejectReasonSchema } from './evidence';
import { defineRoute } from './route';
import { teamLabelSchema } from './teams';

const challengeStatusSchema = z.enum(['open', 'completed', 'missed']).catch('open');
const leaderboardPeriodSchema = z.enum(['today', 'week', 'season']);

const challengeSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  period: z.enum(['daily', 'weekly']),
  metric: metricSchema,
  target: z.int(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  verifiedValue: z.int(),
  status: challengeStatusSchema,
  completedAt: instantSchema.nullable(),
  /** True for a week that the viewer joined after its Monday. */
  isWarmUp: z.boolean(),
});

const streakSchema = z.object({
  current: z.int(),
  best: z.int(),
  lastCompletedDate: dateSchema.nullable(),
});

const dayPointsSchema = z.object({
  dailyChallenge: z.int(),
  weeklyChallenge: z.int(),
  steps: z.int(),
  total: z.int(),
});

const challengesSchema = z.object({
  date: dateSchema,
  steps: z.int(),
  distanceM: z.int(),
  points: dayPointsSchema,
  daily: challengeSchema,
  weekly: challengeSchema,
  streak: streakSchema,
});

const receiptSourceSchema = z.object({
  source: evidenceSourceSchema,
  deviceSource: z.string(),
  steps: z.int(),
  distanceM: z.int(),
});

const receiptSchema = challengesSchema.extend({
  /** Verified sources. What is reported but not counted was seen by another source too. */
  sources: z.array(
    receiptSourceSchema.extend({ countedSteps: z.int(), countedDistanceM: z.int() }),
  ),
  rejected: z.array(receiptSourceSchema.extend({ id: idSchema, rejectReason: rejectReasonSchema })),
  pendingCount: z.int(),
  /** The part of `distanceM` that stands for steps without a measured distance. */
  estimatedDistanceM: z.int(),
  /** For each device, its steps by outcome in each half hour that has any, counted from 0. */
  timeline: z.array(
    z.object({
      source: evidenceSourceSchema,
      deviceSource: z.string(),
      bars: z.array(
        z.object({ index: z.int(), counted: z.int(), duplicate: z.int(), rejected: z.int() }),
      ),
    }),
  ),
});

const leaderboardRowSchema = z.object({
  rank: z.int(),
  userId: idSchema,
  displayName: z.string(),
  points: z.int(),
  streak: z.int(),
  /** Both are 0 for a former member in a final result. */
  steps: z.int(),
  distanceM: z.int(),
  /** Whether a weekly challenge's points are among `points`. */
  hasWeeklyPoints: z.boolean(),
  /** The rank without the viewer's today; null on the period's first day and after its last. */
  previousRank: z.int().nullable(),
  /** The average percent of the member's own goal up to the viewer's today; null without a goal. */
  goalPercent: z.int().nullable(),
  /** On the viewer's date. */
  isAway: z.boolean(),
  /** During a championship with teams. */
  team: teamLabelSchema.nullish(),
});

const dayStepsSchema = z.object({ date: dateSchema, steps: z.int() });

const memberActivitySchema = z.object({
  /** The 28 days up to the viewer's today, oldest first. */
  days: z.array(dayStepsSchema.extend({ viewerSteps: z.int() })),
  /** Since the member joined. */
  bestDay: dayStepsSchema.nullable(),
  streak: streakSchema,
  /** The member's own goal on their today, with its streak. */
  goal: z.object({ steps: z.int(), streak: z.int() }).nullable(),
});

const progressSchema = z.object({
  today: dateSchema,
  streak: streakSchema,
  /** The viewer's days in the group over the last twelve weeks, oldest first. */
  days: z.array(
    z.object({
      date: dateSchema,
      metric: metricSchema,
      target: z.int(),
      verifiedValue: z.int(),
      /** What arrived too late for the daily challenge, on top of `verifiedValue`. */
      lateValue: z.int(),
      /** The steps that arrived after their week had closed, and count for nothing. */
      expiredSteps: z.int(),
      status: challengeStatusSchema,
    }),
  ),
  /** Every member's totals on the viewer's date. */
  friends: z.array(
    z.object({
      userId: idSchema,
      displayName: z.string(),
      steps: z.int(),
      distanceM: z.int(),
      lastSyncedAt: instantSchema.nullable(),
      isAway: z.boolean(),
    }),
  ),
});

export type LeaderboardPeriod = z.infer<typeof leaderboardPeriodSchema>;
export type ChallengeStatus = z.infer<typeof challengeStatusSchema>;
export type Challenge = z.infer<typeof challengeSchema>;
export type Challenges = z.infer<typeof challengesSchema>;
export type DayPoints = z.infer<typeof dayPointsSchema>;
export type Streak = z.infer<typeof streakSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;
export type MemberActivity = z.infer<typeof memberActivitySchema>;
export type Progress = z.infer<typeof progressSchema>;

export const scoreRoutes = {
  getChallenges: defineRoute({
    method: 'GET',
    path: '/groups/:id/challenges',
    access: 'groupMember',
    summary: "Read today's and this week's challenge with the viewer's progress",
    params: idParamsSchema,
    response: challengesSchema,
  }),
  getReceipt: defineRoute({
    method: 'GET',
    path: '/groups/:id/receipts/:date',
    access: 'groupMember',
    summary: "Explain what counted on one of the viewer's days",
    params: idParamsSchema.extend({ date: dateSchema }),
    response: receiptSchema,
  }),
  getLeaderboard: defineRoute({
    method: 'GET',
    path: '/groups/:id/leaderboard',
    access: 'groupMember',
    summary: 'Rank the members; the season leaderboard is empty without a championship',
    params: idParamsSchema,
    query: z.object({ period: leaderboardPeriodSchema.default('today') }),
    response: z.object({ rows: z.array(leaderboardRowSchema) }),
  }),
  getMemberActivity: defineRoute({
    method: 'GET',
    path: '/groups/:id/members/:userId/activity',
    access: 'groupMember',
    summary: "Read a member's last four weeks in this group, beside the viewer's",
    params: idParamsSchema.extend({ userId: idSchema }),
    response: memberActivitySchema,
  }),
  getProgress: defineRoute({
    method: 'GET',
    path: '/groups/:id/progress',
    access: 'groupMember',
    summary: "Read the viewer's history and each friend's day",
    params: idParamsSchema,
    response: progressSchema,
  }),
};
