import { z } from 'zod';
import { MAX_SAMPLES_PER_RECORD } from '../limits';
import { createTextSchema, dateSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

// Keeps the total of a full record inside a 32-bit column.
export const MAX_SAMPLE_VALUE = 1_000_000;
const MAX_DEVICE_SOURCE_LENGTH = 200;

export const evidenceSourceSchema = z.enum(['health_store', 'live_session']);
const verdictSchema = z.enum(['pending', 'verified', 'rejected']);
export const rejectReasonSchema = z
  .enum(['overlap', 'cadence', 'speed', 'stride', 'outside_window', 'late', 'other'])
  .catch('other');

const sampleSchema = z
  .object({
    start: instantSchema,
    end: instantSchema,
    steps: z.int().min(0).max(MAX_SAMPLE_VALUE),
    distanceM: z.number().min(0).max(MAX_SAMPLE_VALUE).nullable(),
    deviceSource: createTextSchema('deviceSource', 1, MAX_DEVICE_SOURCE_LENGTH),
  })
  .refine(
    (sample) => Date.parse(sample.end) > Date.parse(sample.start),
    'Expected end to be after start',
  );

export const evidenceSubmissionSchema = z.object({
  id: idSchema,
  source: evidenceSourceSchema,
  date: dateSchema,
  samples: z
    .array(sampleSchema)
    .min(1)
    .max(MAX_SAMPLES_PER_RECORD)
    .refine(
      (samples) => new Set(samples.map((sample) => sample.deviceSource)).size <= 1,
      'Expected the same deviceSource in every sample',
    ),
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

const openDaySchema = z.object({ date: dateSchema, start: instantSchema, end: instantSchema });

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
    response: z.object({ days: z.array(openDaySchema) }),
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
