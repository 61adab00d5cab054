import { z } from 'zod';
import { idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

/** One friend's undismissed cheers in one group. */
const receivedCheerSchema = z.object({
  groupId: idSchema,
  groupName: z.string(),
  senderId: idSchema,
  displayName: z.string(),
  count: z.int(),
  lastSentAt: instantSchema,
});

const cheersSchema = z.object({
  /** Newest first. */
  received: z.array(receivedCheerSchema),
  /** The friends whom the viewer has cheered on the viewer's current date, in any group. */
  cheeredUserIds: z.array(idSchema),
});

export type ReceivedCheer = z.infer<typeof receivedCheerSchema>;
export type Cheers = z.infer<typeof cheersSchema>;

export const cheerRoutes = {
  sendCheer: defineRoute({
    method: 'PUT',
    path: '/groups/:id/cheers/:userId',
    access: 'groupMember',
    summary: 'Cheer a member; a repeat on the same date changes nothing',
    params: idParamsSchema.extend({ userId: idSchema }),
  }),
  getCheers: defineRoute({
    method: 'GET',
    path: '/me/cheers',
    access: 'user',
    summary: "Read the viewer's waiting cheers, and whom they have cheered today",
    response: cheersSchema,
  }),
  dismissCheers: defineRoute({
    method: 'POST',
    path: '/me/cheers/dismiss',
    access: 'user',
    summary: "Dismiss the viewer's cheers that were sent at or before `upTo`",
    body: z.object({ upTo: instantSchema }),
  }),
};
