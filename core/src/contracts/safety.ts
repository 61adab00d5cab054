import { z } from 'zod';
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

export const reportReasonSchema = z.enum(['spam', 'harassment', 'inappropriate', 'other']);

export const reportDetailsSchema = z.object({
  reason: reportReasonSchema,
  note: createTextSchema('note', 0, 500).nullish(),
});

const ownerActionSchema = z.enum(['hide', 'restore', 'dismiss', 'remove', 'escalate']);

/** All reports about one message, or about one member of a group. It names no reporter. */
const reportCaseSchema = z.object({
  id: idSchema,
  /** Null once the reported member has deleted their account. */
  target: z.object({ userId: idSchema, displayName: z.string(), isMember: z.boolean() }).nullable(),
  /** Null when the member was reported, not a message. */
  message: z
    .object({
      /** The text when it was reported, even if it has since been erased. */
      body: z.string(),
      imageUrl: z.string().nullable(),
      hidden: z.boolean(),
      erased: z.boolean(),
    })
    .nullable(),
  /** A reported member's profile photo at the time of the latest report. The action `hide` removes it. */
  profilePhotoUrl: z.string().optional(),
  reports: z.array(
    z.object({ reason: reportReasonSchema.catch('other'), note: z.string().nullable() }),
  ),
  isEscalated: z.boolean(),
  createdAt: instantSchema,
});

const blockSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  createdAt: instantSchema,
});

const userParamsSchema = z.object({ userId: idSchema });

export type ReportReason = z.infer<typeof reportReasonSchema>;
export type ReportDetails = z.infer<typeof reportDetailsSchema>;
export type ReportCase = z.infer<typeof reportCaseSchema>;
export type OwnerAction = z.infer<typeof ownerActionSchema>;
export type Block = z.infer<typeof blockSchema>;

export const safetyRoutes = {
  listBlocks: defineRoute({
    method: 'GET',
    path: '/blocks',
    access: 'user',
    summary: 'List the members whom the viewer has blocked',
    response: z.object({ blocks: z.array(blockSchema) }),
  }),
  blockUser: defineRoute({
    method: 'PUT',
    path: '/blocks/:userId',
    access: 'user',
    summary: 'Block a member',
    params: userParamsSchema,
  }),
  unblockUser: defineRoute({
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'user',
    summary: 'Unblock a member',
    params: userParamsSchema,
  }),
  createReport: defineRoute({
    method: 'POST',
    path: '/reports',
    access: 'user',
    summary: "Report a member or a message in one of the viewer's groups",
    body: reportDetailsSchema.extend({
      groupId: idSchema,
      /** Null only for a message by a deleted member. */
      targetUserId: idSchema.nullable(),
      messageId: idSchema.nullish(),
    }),
  }),
  getReviewInbox: defineRoute({
    method: 'GET',
    path: '/groups/:id/reports',
    access: 'groupOwner',
    summary: 'List the cases that await the owner, and the messages that the owner has hidden',
    params: idParamsSchema,
    response: z.object({
      openCases: z.array(reportCaseSchema),
      hiddenCases: z.array(reportCaseSchema),
    }),
  }),
  reviewCase: defineRoute({
    method: 'POST',
    path: '/reports/:id/review',
    access: 'groupOwner',
    summary: "Apply the owner's decision to a case",
    params: idParamsSchema,
    body: z.object({ action: ownerActionSchema }),
  }),
};
