import { z } from 'zod';
import { DAY_MS } from '../dates';
import { MAX_SAMPLES_PER_RECORD } from '../limits';
import { createTextSchema, dateSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { badgeSchema } from './motivation';
import { defineRoute } from './route';

// Keeps the total of a full record inside a 32-bit column.
export const MAX_SAMPLE_VALUE = 1_000_000;
const MAX_DEVICE_SOURCE_LENGTH = 200;

export const evidenceSourceSchema = z.enum(['health_store', 'live_session']);
const verdictSchema = z.enum(['pending', 'verified', 'rejected']);
export const rejectReasonSchema = z
  .enum(['overlap', 'cadence', 'speed', 'stride', 'outside_window', 'late', 'other'])
  .catch('other');

export const MAX_RECORDS_PER_SYNC = 200;

const END_MESSAGE = 'Expected end to be after start';

const deviceSourceSchema = createTextSchema('deviceSource', 1, MAX_DEVICE_SOURCE_LENGTH);

const sampleValuesShape = {
  steps: z.int().min(0).max(MAX_SAMPLE_VALUE),
  distanceM: z.number().min(0).max(MAX_SAMPLE_VALUE).nullable(),
};

const isoIntervalSchema = z
  .object({ start: instantSchema, end: instantSchema })
  .refine(({ start, end }) => Date.parse(end) > Date.parse(start), END_MESSAGE);

const epochMsSchema = z.int().min(0).max(Date.UTC(2200, 0));

const intervalSchema = z
  .object({ start: epochMsSchema, end: epochMsSchema })
  .refine(({ start, end }) => end > start, END_MESSAGE);

export const evidenceSubmissionSchema = z
  .object({
    id: idSchema,
    source: evidenceSourceSchema,
    date: dateSchema,
    /** For `health_store`: the record replaces its source's samples that overlap this interval. */
    span: isoIntervalSchema.optional(),
    /** The source of a record without samples. If omitted, `span` applies to every health source. */
    deviceSource: deviceSourceSchema.optional(),
    /** For `live_session`: how far the phone's clock is ahead of the times in `samples`. */
    clockOffsetMs: z.int().min(-DAY_MS).max(DAY_MS).optional(),
    samples: z
      .array(
        isoIntervalSchema.safeExtend({ ...sampleValuesShape, deviceSource: deviceSourceSchema }),
      )
      .max(MAX_SAMPLES_PER_RECORD)
      .refine(
        (samples) => new Set(samples.map((sample) => sample.deviceSource)).size <= 1,
        'Expected the same deviceSource in every sample',
      ),
  })
  .refine(({ source, span }) => source === 'health_store' || !span, {
    path: ['span'],
    error: 'Expected only with source "health_store"',
  })
  .refine(({ samples, span }) => samples.length > 0 || span, {
    path: ['samples'],
    error: 'Expected at least one sample, or a span',
  });

export const evidenceSchema = z.object({
  id: idSchema,
  source: evidenceSourceSchema,
  date: dateSchema,
  steps: z.int(),
  distanceM: z.int(),
  submittedAt: instantSchema,
  verdict: verdictSchema,
  rejectReason: rejectReasonSchema.nullable(),
});

const healthSyncSchema = z.object({
  /** A random id that one account keeps on one phone. */
  installationId: idSchema,
  /** Times are epoch milliseconds. Each record replaces its source's samples that overlap `span`. */
  records: z
    .array(
      z.object({
        id: idSchema,
        date: dateSchema,
        deviceSource: deviceSourceSchema,
        span: intervalSchema,
        samples: z.array(intervalSchema.safeExtend(sampleValuesShape)).max(MAX_SAMPLES_PER_RECORD),
      }),
    )
    .max(MAX_RECORDS_PER_SYNC),
  /** False while further requests of the same sync follow. */
  isLast: z.boolean(),
  includesBadges: z.boolean().optional(),
});

const syncResultSchema = z.object({
  evidence: z.array(evidenceSchema),
  /** With `includesBadges`: the viewer's badges once these records have been scored. */
  badges: z.array(badgeSchema).optional(),
});

const storedSourceSchema = z.object({
  deviceSource: z.string(),
  /** `isOwn` is true for a sample that the requesting installation sent. */
  samples: z.array(
    z.object({ start: z.int(), end: z.int(), ...sampleValuesShape, isOwn: z.boolean() }),
  ),
});

const openDaySchema = z.object({ date: dateSchema, start: instantSchema, end: instantSchema });

const syncStateQuerySchema = z.object({
  installationId: idSchema.optional(),
  /** The checksums of the days that the phone holds. */
  knownChecksums: z
    .string()
    .regex(/^\d{1,15}(,\d{1,15}){0,31}$/, 'Expected 1 to 32 comma-separated checksums')
    .transform((list) => list.split(',').map(Number))
    .optional(),
});

const syncDaySchema = openDaySchema.extend({
  /** Covers the day's stored health samples; see `calculateChecksum`. */
  checksum: z.int(),
  /** Those samples, if the request has `knownChecksums` and `checksum` is not among them. */
  storedSources: z.array(storedSourceSchema).optional(),
});

/** `sources` has the stored steps of each health source, rejected ones included. */
const closedDaySchema = openDaySchema.extend({
  sources: z.array(z.object({ deviceSource: z.string(), steps: z.int() })),
});

const syncStateSchema = z.object({
  /** The server's time. */
  now: instantSchema,
  days: z.array(syncDaySchema),
  /** Recent days of closed weeks. Steps that are added to them are stored as late. */
  closedDays: z.array(closedDaySchema),
});

export type SyncState = z.infer<typeof syncStateSchema>;
export type SyncStateQuery = z.infer<typeof syncStateQuerySchema>;
export type SyncResult = z.infer<typeof syncResultSchema>;
export type HealthSyncInput = z.infer<typeof healthSyncSchema>;
export type StoredSource = z.infer<typeof storedSourceSchema>;
export type StoredSample = StoredSource['samples'][number];
export type EvidenceSource = z.infer<typeof evidenceSourceSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type RejectReason = z.infer<typeof rejectReasonSchema>;
export type EvidenceSubmission = z.infer<typeof evidenceSubmissionSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type OpenDay = z.infer<typeof openDaySchema>;

export const evidenceRoutes = {
  listOpenDays: defineRoute({
    method: 'GET',
    path: '/evidence/days',
    access: 'user',
    summary: 'List the days that still accept evidence, oldest first',
    query: syncStateQuerySchema,
    response: syncStateSchema,
  }),
  listStoredSamples: defineRoute({
    method: 'GET',
    path: '/evidence/samples',
    access: 'user',
    summary: "List the health samples that the server holds for one of the viewer's days",
    query: z.object({ date: dateSchema, installationId: idSchema.optional() }),
    response: z.object({ sources: z.array(storedSourceSchema) }),
  }),
  syncHealth: defineRoute({
    method: 'POST',
    path: '/evidence/sync',
    access: 'user',
    summary: 'Submit and verify the changes that a read of the health store found, if any',
    body: healthSyncSchema,
    response: syncResultSchema,
  }),
  submitEvidence: defineRoute({
    method: 'POST',
    path: '/evidence',
    access: 'user',
    summary: "Submit one source's samples for one day",
    body: evidenceSubmissionSchema,
    response: z.object({ id: idSchema, verdict: z.literal('pending').catch('pending') }),
  }),
  getEvidence: defineRoute({
    method: 'GET',
    path: '/evidence/:id',
    access: 'user',
    summary: "Read the verdict on one of the viewer's records",
    params: idParamsSchema,
    response: evidenceSchema,
  }),
};
