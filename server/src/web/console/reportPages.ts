import { idParamsSchema } from '@wayfellow/core/contracts/common';
import { and, asc, desc, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { messages, reportCases } from '../../db/schema';
import {
  defineCaseReader,
  ESCALATION_LABELS,
  isAwaitingModerator,
  isHiddenByModerator,
  isReviewableByModerator,
  readCaseImage,
} from '../../modules/safety';
import { reviewCaseAsModerator } from '../../workflows/reviewReport';
import { addPage } from '../addPage';
import { suspensionFormSchema } from './accountPages';
import { pageQuerySchema } from './pagination';

const CASE_PAGE_SIZE = 25;

const CASE_LISTS = [
  {
    name: 'queue',
    summary: 'Escalated reports, oldest first',
    condition: isAwaitingModerator,
    order: asc(reportCases.sequence),
  },
  {
    name: 'hidden',
    summary: 'Messages that moderators have hidden',
    condition: and(isHiddenByModerator, eq(messages.erased, false)),
    order: desc(reportCases.sequence),
  },
];

const decisionFormSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['hide', 'restore', 'dismiss']) }),
  suspensionFormSchema.extend({ action: z.literal('suspend') }),
]);

export function registerReportPages(scope: FastifyInstance, context: ServerContext): void {
  for (const { name, summary, condition, order } of CASE_LISTS) {
    const readCases = defineCaseReader(`list_console_${name}`, condition, order);
    addPage(
      scope,
      {
        method: 'GET',
        path: `/console/${name}`,
        access: 'moderator',
        summary,
        query: pageQuerySchema,
      },
      async ({ query: { page } }, reply) => {
        const cases = await readCases(context.db, {
          limit: CASE_PAGE_SIZE,
          offset: (page - 1) * CASE_PAGE_SIZE,
        });
        return reply.viewAsync(`console/${name}`, {
          cases,
          page,
          hasNextPage: cases.length === CASE_PAGE_SIZE,
          escalationLabels: ESCALATION_LABELS,
        });
      },
    );
  }

  addPage(
    scope,
    {
      method: 'POST',
      path: '/console/reports/:id',
      access: 'moderator',
      summary: 'Decide an escalated case',
      params: idParamsSchema,
      body: decisionFormSchema,
    },
    async ({ moderator, params, body }, reply) => {
      await reviewCaseAsModerator(
        context,
        { moderatorEmail: moderator.email, caseId: params.id },
        body,
      );
      return reply.redirect('/console/queue', 303);
    },
  );

  addPage(
    scope,
    {
      method: 'GET',
      path: '/console/reports/:id/image',
      access: 'moderator',
      summary: "An escalated message's image",
      params: idParamsSchema,
    },
    async ({ params }, reply) => {
      const content = await readCaseImage(context.db, params.id, isReviewableByModerator);
      return reply.type('image/jpeg').send(content);
    },
  );
}
