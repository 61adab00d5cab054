import { z } from 'zod';
import { metricSchema } from '../challenges';
import { inviteCodeSchema, inviteTextSchema } from '../inviteCode';
import { createTargetSchema } from '../targets';
import { createNameSchema, dateSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

export const groupNameSchema = createNameSchema('groupName', 3, 40);
const roleSchema = z.enum(['owner', 'member']).catch('member');

const targetsInputSchema = z.object({
  daily: createTargetSchema('daily').optional(),
  weekly: createTargetSchema('weekly').optional(),
});

const targetSchema = z.object({ metric: metricSchema, target: z.int() });

const targetScheduleSchema = z.object({
  /** The target of the viewer's current period. */
  current: targetSchema,
  upcoming: targetSchema,
  /** The start of the first period that has begun for no member. A change applies from here. */
  upcomingFrom: dateSchema,
});

const groupTargetsSchema = z.object({ daily: targetScheduleSchema, weekly: targetScheduleSchema });

const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** A path on the API; fetching it needs the bearer token. */
  imageUrl: z.string().nullable(),
  ownerId: idSchema,
  /** The owner's name for a week after the group has passed to them; otherwise null. */
  newOwnerName: z.string().nullish(),
  /** Null for everyone but the owner. */
  inviteCode: z.string().nullable(),
  inviteUrl: z.string().nullable(),
  inviteExpiresAt: instantSchema.nullable(),
  maxMembers: z.int(),
  memberCount: z.int(),
  /** The viewer's role. */
  role: roleSchema,
  /** The first date on which the viewer scores here. */
  joinedDate: dateSchema,
  createdAt: instantSchema,
});

const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  role: roleSchema,
  joinedAt: instantSchema,
});

const invitePreviewSchema = groupSchema.pick({ id: true, name: true, memberCount: true }).extend({
  /** A base64 JPEG, since only members may fetch an `imageUrl`. */
  image: z.string().nullable(),
  isMember: z.boolean(),
});

export type InvitePreview = z.infer<typeof invitePreviewSchema>;
export type Group = z.infer<typeof groupSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Role = z.infer<typeof roleSchema>;
export type GroupTargets = z.infer<typeof groupTargetsSchema>;
export type TargetsInput = z.infer<typeof targetsInputSchema>;

export const groupRoutes = {
  listGroups: defineRoute({
    method: 'GET',
    path: '/groups',
    access: 'user',
    summary: "List the viewer's groups",
    response: z.object({ groups: z.array(groupSchema) }),
  }),
  createGroup: defineRoute({
    method: 'POST',
    path: '/groups',
    access: 'user',
    summary: 'Create a group',
    body: z.object({ id: idSchema.optional(), name: groupNameSchema, ...targetsInputSchema.shape }),
    response: groupSchema,
  }),
  joinGroup: defineRoute({
    method: 'POST',
    path: '/groups/join',
    access: 'user',
    summary: 'Join a group by invite code, link or message',
    body: z.object({ code: inviteTextSchema }),
    response: groupSchema,
  }),
  previewInvite: defineRoute({
    method: 'POST',
    path: '/groups/preview',
    access: 'user',
    summary: 'Read the name, image and size of the group that an invite would join',
    body: z.object({ code: inviteTextSchema }),
    response: invitePreviewSchema,
  }),
  updateGroup: defineRoute({
    method: 'PATCH',
    path: '/groups/:id',
    access: 'groupOwner',
    summary: "Change a group's name or image",
    params: idParamsSchema,
    body: z.object({ name: groupNameSchema, imageId: idSchema.nullable() }).partial(),
    response: groupSchema,
  }),
  deleteGroup: defineRoute({
    method: 'DELETE',
    path: '/groups/:id',
    access: 'groupOwner',
    summary: 'Delete a group with everything in it',
    params: idParamsSchema,
  }),
  regenerateInvite: defineRoute({
    method: 'POST',
    path: '/groups/:id/invite',
    access: 'groupOwner',
    summary: 'Replace the invite code; with "replaces", only if that is still the code',
    params: idParamsSchema,
    query: z.object({ replaces: inviteCodeSchema.optional() }),
    response: groupSchema,
  }),
  extendInvite: defineRoute({
    method: 'PATCH',
    path: '/groups/:id/invite',
    access: 'groupOwner',
    summary: 'Restart the lifetime of the current invite code, also after it has expired',
    params: idParamsSchema,
    response: groupSchema,
  }),
  transferOwnership: defineRoute({
    method: 'PUT',
    path: '/groups/:id/owner',
    // The handler requires the owner, except for a repeat, which comes from the former owner.
    access: 'groupMember',
    summary: 'Make another member the owner',
    params: idParamsSchema,
    body: z.object({ userId: idSchema }),
    response: groupSchema,
  }),
  getTargets: defineRoute({
    method: 'GET',
    path: '/groups/:id/targets',
    access: 'groupMember',
    summary: 'Read the current and upcoming challenge targets',
    params: idParamsSchema,
    response: groupTargetsSchema,
  }),
  updateTargets: defineRoute({
    method: 'PATCH',
    path: '/groups/:id/targets',
    access: 'groupOwner',
    summary: 'Change the targets of the periods that have begun for no member',
    params: idParamsSchema,
    body: targetsInputSchema,
    response: groupTargetsSchema,
  }),
  listMembers: defineRoute({
    method: 'GET',
    path: '/groups/:id/members',
    access: 'groupMember',
    summary: "List a group's members",
    params: idParamsSchema,
    response: z.object({ members: z.array(memberSchema) }),
  }),
  removeMember: defineRoute({
    method: 'DELETE',
    path: '/groups/:id/members/:userId',
    access: 'groupMember',
    summary: "Leave a group (one's own id) or, as its owner, remove a member",
    params: idParamsSchema.extend({ userId: idSchema }),
  }),
};
