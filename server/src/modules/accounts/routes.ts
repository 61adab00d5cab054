import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { negotiateLanguage } from '../../lib/negotiateLanguage';
import { consumeSignInCode } from './consumeSignInCode';
import { endSessions, refreshSession, startSession } from './sessions';
import { CODE_LIFETIME_MS, sendSignInCode } from './signInCodes';
import { acceptDisclaimer, findOrCreateUser, getUser, submitBirthDate } from './users';

export function registerAccountRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, accountRoutes.requestCode, async ({ body, ip, acceptLanguage }) => {
    const language = negotiateLanguage(acceptLanguage);
    await sendSignInCode(context, { email: body.email, ip, purpose: 'app' }, language);
    return { expiresInSeconds: CODE_LIFETIME_MS / SECOND_MS };
  });
  addRoute(app, accountRoutes.createSession, async ({ body, ip }) => {
    await consumeSignInCode(context, {
      ...body,
      ip,
      purpose: 'app',
      submissionKey: body.submissionId,
    });
    const user = await findOrCreateUser(context, body.email);
    return { ...(await startSession(context, user.id)), user };
  });
  addRoute(app, accountRoutes.refreshSession, ({ body }) =>
    refreshSession(context, body.refreshToken),
  );
  addRoute(app, accountRoutes.deleteSession, ({ viewer, query }) =>
    endSessions(context, viewer, query),
  );
  addRoute(app, accountRoutes.getMe, ({ viewer }) => getUser(context, viewer.id));
  addRoute(app, accountRoutes.submitBirthDate, ({ viewer, body }) =>
    submitBirthDate(context, viewer.id, body),
  );
  addRoute(app, accountRoutes.acceptDisclaimer, ({ viewer }) =>
    acceptDisclaimer(context, viewer.id),
  );
}
