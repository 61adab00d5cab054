import { z } from 'zod';
import { metricSchema } from '../challenges';
import { createTextSchema, dateSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

export const groupNameSchema = createTextSchema('The group name', 3, 40);
export const roleSchema = z.enum(['owner', 'member']);

const challengeTargetSchema = z.object({
  metric: metricSchema,
  target: z.int().min(100).max(700_000),
});

const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** A path on the API; fetching it needs the bearer token. */
  imageUrl: z.string().nullable(),
  ownerId: idSchema,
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

export type Group = z.infer<typeof groupSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Role = z.infer<typeof roleSchema>;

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
    body: z.object({
      id: idSchema.optional(),
      name: groupNameSchema,
      daily: challengeTargetSchema.optional(),
      weekly: challengeTargetSchema.optional(),
    }),
    response: groupSchema,
  }),
  joinGroup: defineRoute({
    method: 'POST',
    path: '/groups/join',
    access: 'user',
    summary: 'Join a group by invite code',
    body: z.object({ code: z.string() }),
    response: groupSchema,
  }),
  listMembers: defineRoute({
    method: 'GET',
    path: '/groups/:id/members',
    access: 'groupMember',
    summary: "List a group's members",
    params: idParamsSchema,
    response: z.object({ members: z.array(memberSchema) }),
  }),
};
