import { z } from 'zod';
import { accountRoutes } from './accounts';
import { cheerRoutes } from './cheers';
import { dateSchema, idSchema, instantSchema } from './common';
import { feedRoutes } from './feed';
import { recentResultSchema } from './finale';
import { goalStatusSchema } from './goals';
import { groupRoutes } from './groups';
import { imageRoutes } from './images';
import { defineRoute } from './route';
import { scoreRoutes } from './scores';
import { teamScoreSchema } from './teams';

/** The viewer's row on the running championship's leaderboard, or without one on the week's. */
const viewerStandingSchema = z.object({
  season: z.object({ id: idSchema, name: z.string().nullable() }).nullable(),
  /** The last day of that championship or week. */
  endDate: dateSchema,
  rank: z.int(),
  memberCount: z.int(),
  points: z.int(),
  /**
   * The nearest member with more points; at rank 1, the best of the others. Null in a group of one.
   * A member whom the viewer blocks has no name.
   */
  rival: z.object({ displayName: z.string().nullable(), points: z.int() }).nullable(),
  /** In a championship with teams: the viewer's, and the best of the others. */
  teamRace: z.object({ ownTeam: teamScoreSchema, rival: teamScoreSchema }).optional(),
});

const friendProgressSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** On the viewer's date, in the daily challenge's metric. */
  value: z.int(),
  isAway: z.boolean(),
});

const messagePreviewSchema = z.object({
  id: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  /** The start of the text. Empty for a photo without text; null if the word filter matched. */
  body: z.string().nullable(),
});

const groupOverviewSchema = z.object({
  groupId: idSchema,
  challenges: scoreRoutes.getChallenges.response,
  standing: viewerStandingSchema,
  /** The other members who have done most today, without those whom the viewer blocks. */
  friends: z.array(friendProgressSchema),
  /** The newest chat message or post that the viewer may see. */
  latestMessage: messagePreviewSchema.nullable(),
  recentResult: recentResultSchema.nullable(),
});

const overviewSchema = z.object({
  /** The viewer's date. */
  date: dateSchema,
  readAt: instantSchema,
  goal: goalStatusSchema,
  groups: z.array(groupOverviewSchema),
});

const homeSchema = z.object({
  user: accountRoutes.getMe.response,
  groups: groupRoutes.listGroups.response.shape.groups,
  feeds: feedRoutes.listFeedSummaries.response.shape.feeds,
  cheers: cheerRoutes.getCheers.response,
  photos: imageRoutes.listProfilePhotos.response.shape.photos,
  overview: overviewSchema,
});

export type ViewerStanding = z.infer<typeof viewerStandingSchema>;
export type FriendProgress = z.infer<typeof friendProgressSchema>;
export type MessagePreview = z.infer<typeof messagePreviewSchema>;
export type GroupOverview = z.infer<typeof groupOverviewSchema>;
export type Overview = z.infer<typeof overviewSchema>;
export type Home = z.infer<typeof homeSchema>;

export const homeRoutes = {
  getHome: defineRoute({
    method: 'GET',
    path: '/home',
    access: 'user',
    summary:
      'Read the viewer, their groups, unread counts, cheers, profile photos and overview in one request',
    response: homeSchema,
  }),
  getOverview: defineRoute({
    method: 'GET',
    path: '/me/overview',
    access: 'user',
    summary: "Read the viewer's challenges, rank, friends and latest message in each group",
    response: overviewSchema,
  }),
};
