import { randomUUID } from 'node:crypto';
import { calculateAge, MINIMUM_AGE } from '@wayfellow/core/age';
import { accountRoutes, type User } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes, type ExportSummary } from '@wayfellow/core/contracts/dataRights';
import { DAY_MS, toIsoInstant } from '@wayfellow/core/dates';
import { rejectRequest, type AddFakeRoute, type FakeState } from './fakeState';

export const FAKE_SIGN_IN_CODE = '12345678';

export function addAccountRoutes(addRoute: AddFakeRoute, state: FakeState) {
  const userIdByRefreshToken = new Map<string, string>();
  const exportsByKey = new Map<string, ExportSummary>();

  function issueTokens(userId: string) {
    const tokens = { token: randomUUID(), refreshToken: randomUUID() };
    state.userIdByToken.set(tokens.token, userId);
    userIdByRefreshToken.set(tokens.refreshToken, userId);
    return tokens;
  }

  function createUser(email: string): User {
    return {
      id: randomUUID(),
      authId: email,
      displayName: 'Walker',
      hasChosenName: false,
      birthDate: null,
      timeZone: 'UTC',
      units: 'kg',
      distanceUnits: 'km',
      locale: null,
      disclaimerAcceptedAt: null,
      healthAccess: 'unknown',
      status: 'active',
      suspensionReason: null,
      supportEmail: 'support@example.com',
      createdAt: state.getNow(),
    };
  }

  addRoute(accountRoutes.requestCode, () => ({ expiresInSeconds: 600 }));
  addRoute(accountRoutes.createSession, ({ body }) => {
    if (body.code !== FAKE_SIGN_IN_CODE) rejectRequest(401, 'code_invalid');
    const user =
      [...state.users.values()].find(({ authId }) => authId === body.email) ??
      createUser(body.email);
    state.users.set(user.id, user);
    return { ...issueTokens(user.id), user };
  });
  addRoute(accountRoutes.refreshSession, ({ body }) => {
    const user = state.users.get(userIdByRefreshToken.get(body.refreshToken) ?? '');
    return user ? issueTokens(user.id) : rejectRequest(401, 'unauthorized');
  });
  addRoute(accountRoutes.getMe, ({ viewer }) => viewer);
  addRoute(accountRoutes.submitBirthDate, ({ viewer, body }) => {
    if (calculateAge(body.birthDate, state.getToday()) < MINIMUM_AGE) {
      viewer.status = 'blocked';
      rejectRequest(403, 'under_age');
    }
    return Object.assign(viewer, body);
  });
  addRoute(accountRoutes.acceptDisclaimer, ({ viewer }) =>
    Object.assign(viewer, { disclaimerAcceptedAt: state.getNow() }),
  );
  addRoute(accountRoutes.updateMe, ({ viewer, body }) =>
    Object.assign(viewer, body, body.displayName && { hasChosenName: true }),
  );

  addRoute(dataRightsRoutes.requestExport, ({ viewer }) => {
    const dataExport: ExportSummary = {
      id: randomUUID(),
      status: 'ready',
      createdAt: state.getNow(),
      expiresAt: toIsoInstant(state.clock.now() + 7 * DAY_MS),
    };
    exportsByKey.set(viewer.id + dataExport.id, dataExport);
    return dataExport;
  });
  addRoute(
    dataRightsRoutes.getExport,
    ({ viewer, params }) =>
      exportsByKey.get(viewer.id + params.id) ?? rejectRequest(404, 'not_found'),
  );
  addRoute(dataRightsRoutes.deleteMe, ({ viewer }) => {
    state.users.delete(viewer.id);
    for (const group of state.groups.values()) group.joinedAtByUserId.delete(viewer.id);
  });
}
