import { accountRoutes, emailSchema } from '@wayfellow/core/contracts/accounts';
import { idSchema } from '@wayfellow/core/contracts/common';
import { defineRoute } from '@wayfellow/core/contracts/route';
import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { z } from 'zod';

const intervalSchema = z.object({ start: z.number(), end: z.number() });

const healthRecordSchema = intervalSchema.extend({
  kind: z.enum(['steps', 'distance']),
  source: z.string(),
  value: z.number(),
  manual: z.boolean(),
});

const devStatusSchema = z.object({
  /** Changes on every reset. */
  demoId: z.string(),
  clockOffsetMs: z.number(),
  /** Newest first. */
  mails: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
});

export type DevStatus = z.infer<typeof devStatusSchema>;

/** What the workbench asks of the dev server. Only the app's origin gets an answer. */
export const devRoutes = {
  getStatus: defineRoute({
    method: 'GET',
    path: '/dev/status',
    access: 'public',
    summary: 'Read the clock offset and the mailbox',
    response: devStatusSchema,
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/dev/sessions',
    access: 'public',
    summary: 'Sign in without a code',
    body: z.object({ email: emailSchema }),
    response: accountRoutes.createSession.response,
  }),
  listHealthRecords: defineRoute({
    method: 'GET',
    path: '/dev/health-records',
    access: 'public',
    summary: "A user's verified walks of yesterday and today, as a health store would hold them",
    query: z.object({ userId: idSchema }),
    response: z.object({ records: z.array(healthRecordSchema) }),
  }),
  advanceClock: defineRoute({
    method: 'POST',
    path: '/dev/clock',
    access: 'public',
    summary: 'Move the clock forward',
    body: z.object({
      durationMs: z
        .number()
        .min(0, 'The clock only moves forward.')
        .max(90 * DAY_MS, 'The clock moves at most 90 days at a time.'),
    }),
    response: devStatusSchema,
  }),
  placeWalk: defineRoute({
    method: 'POST',
    path: '/dev/walk-placements',
    access: 'public',
    summary: "Find a free interval in a user's day; it may end in the future",
    body: z.object({
      userId: idSchema,
      durationMs: z
        .number()
        .positive()
        .max(3 * HOUR_MS),
      /** Records on the phone that the server may not have yet. */
      busyIntervals: z.array(intervalSchema),
    }),
    response: intervalSchema,
  }),
  expireInvites: defineRoute({
    method: 'POST',
    path: '/dev/invite-expiry',
    access: 'public',
    summary: "Expire the invite of each of a user's groups",
    body: z.object({ userId: idSchema }),
    response: z.object({ expiredCodes: z.array(z.string()) }),
  }),
  resetDemo: defineRoute({
    method: 'POST',
    path: '/dev/reset',
    access: 'public',
    summary: 'Erase everything, reset the clock and rebuild the demo data',
    response: devStatusSchema,
  }),
};
