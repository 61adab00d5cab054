import { randomUUID } from 'node:crypto';
import { buildTeams } from '../support/testSeasons';
import type { RouteRequest } from './routeRequest';
import type { Actor, Scenario } from './scenario';

/** `ok` is any 2xx, or the 303 after a console form. */
type ExpectedAnswers = Record<Actor, 'ok' | number>;

type AccessRow = [expected: ExpectedAnswers, buildRequest?: (scenario: Scenario) => RouteRequest];

function answerEveryone(answer: 'ok' | number): ExpectedAnswers {
  return {
    signedOut: answer,
    underAge: answer,
    notConsented: answer,
    suspended: answer,
    stranger: answer,
    removed: answer,
    member: answer,
    owner: answer,
    moderator: answer,
  };
}

const ANYONE = answerEveryone('ok');
const WRONG_CODE = answerEveryone(401);
const MODERATOR: ExpectedAnswers = { ...answerEveryone(401), moderator: 'ok' };
const ANY_ACCOUNT = { ...ANYONE, signedOut: 401, moderator: 401 };
const ONBOARDING = { ...ANY_ACCOUNT, underAge: 403, suspended: 403 };
const OWN_DATA = { ...ANY_ACCOUNT, underAge: 403, notConsented: 403 };
const OWN_JOURNEY = { ...OWN_DATA, stranger: 404 };
const ACTIVE_USER = { ...OWN_DATA, suspended: 403 };
export const GROUP_MEMBER = { ...ACTIVE_USER, stranger: 404, removed: 404 };
const GROUP_OWNER = { ...GROUP_MEMBER, member: 403 };

const TODAY = '2026-03-04';

function addressGroup(request: RouteRequest = {}) {
  return ({ groupId }: Scenario) => ({ ...request, params: [groupId, ...(request.params ?? [])] });
}

function addressJourney(request: RouteRequest = {}) {
  return ({ journeyId }: Scenario) => ({ ...request, params: [journeyId, TODAY] });
}

function buildCodeRequest() {
  return { body: { email: `${randomUUID()}@example.com` } };
}

function buildWrongCode() {
  return { body: { email: 'author@example.com', code: '00000000' } };
}

function buildEvidence() {
  const sample = {
    start: `${TODAY}T08:00:00Z`,
    end: `${TODAY}T08:10:00Z`,
    steps: 1000,
    distanceM: 700,
    deviceSource: 'Phone',
  };
  return { body: { id: randomUUID(), source: 'health_store', date: TODAY, samples: [sample] } };
}

function buildHealthSync() {
  const span = { start: Date.parse(`${TODAY}T08:00Z`), end: Date.parse(`${TODAY}T08:10Z`) };
  const samples = [{ ...span, steps: 1000, distanceM: 700 }];
  const records = [{ id: randomUUID(), date: TODAY, deviceSource: 'Phone', span, samples }];
  return { body: { installationId: randomUUID(), records, isLast: true } };
}

/** Every route, with the answer that each kind of caller gets to a well-formed request. */
export const ACCESS_TABLE: Record<string, AccessRow> = {
  'GET /health': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /': [ANYONE],
  'GET /privacy': [ANYONE],
  'GET /rules': [ANYONE],
  'GET /contact': [ANYONE],
  'GET /assets/site.css': [ANYONE],
  'GET /assets/mark.svg': [ANYONE],
  'GET /.well-known/apple-app-site-association': [ANYONE],
  'GET /.well-known/assetlinks.json': [ANYONE],
  'GET /invite/{code}': [ANYONE, ({ inviteCode }) => ({ params: [inviteCode] })],
  'GET /delete-account': [ANYONE],
  'POST /delete-account/code': [ANYONE, buildCodeRequest],
  'POST /delete-account': [WRONG_CODE, buildWrongCode],

  'POST /auth/code': [ANYONE, buildCodeRequest],
  'POST /auth/session': [WRONG_CODE, buildWrongCode],
  'POST /auth/refresh': [
    ANYONE,
    (scenario) => ({ body: { refreshToken: scenario.authorRefreshToken } }),
  ],
  'DELETE /auth/session': [ANY_ACCOUNT, () => ({ query: { everywhere: true } })],
  'GET /me': [ANY_ACCOUNT],
  'DELETE /me': [ANY_ACCOUNT, () => ({ query: { eraseMessages: true } })],
  'POST /me/birth-date': [
    ONBOARDING,
    () => ({ body: { birthDate: '1990-05-17', timeZone: 'UTC' } }),
  ],
  'POST /me/consent': [ONBOARDING, () => ({ body: { accepted: true } })],
  'PATCH /me': [
    ACTIVE_USER,
    () => ({
      body: { displayName: 'Renamed', timeZone: 'Asia/Tokyo', units: 'lb', healthAccess: 'denied' },
    }),
  ],
  'POST /me/export': [OWN_DATA, () => ({ query: { id: randomUUID() } })],
  'GET /me/export': [OWN_DATA],
  'GET /me/export/{id}': [
    { ...OWN_DATA, suspended: 404, stranger: 404, removed: 404, owner: 404 },
    ({ memberExportId }) => ({ params: [memberExportId] }),
  ],

  'GET /me/export/{id}/archive': [
    { ...OWN_DATA, suspended: 404, stranger: 404, removed: 404, owner: 404 },
    ({ memberExportId }) => ({ params: [memberExportId] }),
  ],

  'GET /groups': [ACTIVE_USER],
  'POST /groups': [
    ACTIVE_USER,
    () => ({
      body: { id: randomUUID(), name: 'Ramblers', daily: { metric: 'steps', target: 8000 } },
    }),
  ],
  'POST /groups/join': [
    { ...ACTIVE_USER, removed: 403 },
    ({ inviteCode }) => ({ body: { code: inviteCode } }),
  ],
  'POST /groups/preview': [
    { ...ACTIVE_USER, removed: 403 },
    ({ inviteCode }) => ({ body: { code: inviteCode } }),
  ],
  'PATCH /groups/{id}/invite': [GROUP_OWNER, addressGroup()],
  'PATCH /groups/{id}': [GROUP_OWNER, addressGroup({ body: { name: 'Renamed', imageId: null } })],
  'DELETE /groups/{id}': [GROUP_OWNER, addressGroup()],
  'POST /groups/{id}/invite': [
    GROUP_OWNER,
    ({ groupId, inviteCode }) => ({ params: [groupId], query: { replaces: inviteCode } }),
  ],
  'PUT /groups/{id}/owner': [
    GROUP_OWNER,
    ({ groupId, authorId }) => ({ params: [groupId], body: { userId: authorId } }),
  ],
  'GET /groups/{id}/targets': [GROUP_MEMBER, addressGroup()],
  'PATCH /groups/{id}/targets': [
    GROUP_OWNER,
    addressGroup({ body: { weekly: { metric: 'distance_m', target: 30_000 } } }),
  ],
  'GET /groups/{id}/members': [GROUP_MEMBER, addressGroup()],
  'DELETE /groups/{id}/members/{userId}': [
    GROUP_OWNER,
    ({ groupId, authorId }) => ({ params: [groupId, authorId] }),
  ],
  'PUT /groups/{id}/images/{imageId}': [
    GROUP_MEMBER,
    ({ groupId, jpeg }) => ({ params: [groupId, randomUUID()], body: jpeg }),
  ],
  'GET /images/{id}': [
    GROUP_MEMBER,
    ({ post }) => ({ params: [post.imageUrl!.split('/').at(-1)] }),
  ],
  'PUT /me/photo': [ACTIVE_USER, ({ jpeg }) => ({ body: jpeg })],
  'DELETE /me/photo': [ACTIVE_USER],
  'GET /profile-photos': [ACTIVE_USER],
  'GET /profile-photos/{id}': [GROUP_MEMBER, ({ authorPhotoId }) => ({ params: [authorPhotoId] })],

  'GET /evidence/days': [ACTIVE_USER],
  'GET /evidence/samples': [
    ACTIVE_USER,
    () => ({ query: { date: TODAY, installationId: randomUUID() } }),
  ],
  'POST /evidence/sync': [ACTIVE_USER, buildHealthSync],
  'POST /evidence': [ACTIVE_USER, buildEvidence],
  'GET /evidence/{id}': [
    { ...GROUP_MEMBER, owner: 404 },
    ({ memberEvidenceId }) => ({ params: [memberEvidenceId] }),
  ],
  'GET /groups/{id}/challenges': [GROUP_MEMBER, addressGroup()],
  'GET /groups/{id}/receipts/{date}': [GROUP_MEMBER, addressGroup({ params: [TODAY] })],
  'GET /groups/{id}/members/{userId}/activity': [
    GROUP_MEMBER,
    ({ groupId, authorId }) => ({ params: [groupId, authorId] }),
  ],
  'GET /groups/{id}/progress': [GROUP_MEMBER, addressGroup()],
  'GET /groups/{id}/leaderboard': [GROUP_MEMBER, addressGroup({ query: { period: 'season' } })],

  'GET /groups/{id}/seasons': [GROUP_MEMBER, addressGroup()],
  'POST /groups/{id}/seasons': [
    GROUP_OWNER,
    addressGroup({
      body: {
        id: randomUUID(),
        type: 'championship',
        name: 'Autumn',
        prize: 'Cake',
        startDate: '2026-09-01',
        weeks: 4,
      },
    }),
  ],
  'PATCH /seasons/{id}': [
    GROUP_OWNER,
    ({ futureSeasonId }) => ({ params: [futureSeasonId], body: { weeks: 6 } }),
  ],
  'DELETE /seasons/{id}': [GROUP_OWNER, ({ futureSeasonId }) => ({ params: [futureSeasonId] })],
  'GET /seasons/{id}/standings': [GROUP_MEMBER, addressJourney()],
  'GET /groups/{id}/step-averages': [GROUP_OWNER, addressGroup()],
  'PUT /seasons/{id}/teams': [
    GROUP_OWNER,
    ({ futureSeasonId, authorId }) => ({
      params: [futureSeasonId],
      body: { teams: buildTeams({ Foxes: [{ id: authorId }], Owls: [] }) },
    }),
  ],
  'GET /me/journeys': [OWN_DATA],
  'GET /seasons/{id}/journey': [OWN_JOURNEY, addressJourney()],
  'PUT /seasons/{id}/goal': [
    GROUP_MEMBER,
    addressJourney({ body: { startKg: 80, goalKg: 76, isRanked: true } }),
  ],
  'PATCH /seasons/{id}/goal': [GROUP_MEMBER, addressJourney({ body: { isRanked: false } })],
  'DELETE /seasons/{id}/goal': [OWN_JOURNEY, addressJourney({ query: { keepWeighIns: 'true' } })],
  'GET /seasons/{id}/weigh-ins': [OWN_JOURNEY, addressJourney({ query: { userId: randomUUID() } })],
  'PUT /seasons/{id}/weigh-ins/{date}': [
    { ...OWN_JOURNEY, suspended: 403 },
    addressJourney({ body: { kg: 81 } }),
  ],
  'DELETE /seasons/{id}/weigh-ins/{date}': [OWN_JOURNEY, addressJourney()],
  'GET /me/step-goal': [ACTIVE_USER],
  'PUT /me/step-goal': [ACTIVE_USER, () => ({ body: { steps: 5000 } })],
  'DELETE /me/step-goal': [ACTIVE_USER],
  'PUT /me/away': [ACTIVE_USER, () => ({ body: { firstDate: TODAY, lastDate: '2026-03-10' } })],
  'DELETE /me/away': [ACTIVE_USER],
  'GET /me/weigh-ins': [OWN_DATA],
  'GET /me/recent-weigh-ins': [OWN_DATA],
  'POST /me/weigh-ins': [
    ACTIVE_USER,
    () => ({ body: { weighIns: [{ date: '2026-02-01', kg: 83 }] } }),
  ],
  'DELETE /me/weigh-ins': [OWN_DATA],
  'PUT /me/weigh-ins/{date}': [ACTIVE_USER, () => ({ params: [TODAY], body: { kg: 81 } })],
  'DELETE /me/weigh-ins/{date}': [OWN_DATA, () => ({ params: [TODAY] })],

  'GET /groups/{id}/messages': [
    GROUP_MEMBER,
    addressGroup({ query: { limit: 50, since: `${TODAY}T00:00:00Z` } }),
  ],
  'POST /groups/{id}/messages': [
    GROUP_MEMBER,
    ({ groupId }) => ({
      params: [groupId],
      body: { id: randomUUID(), kind: 'post', body: 'Hello', imageId: undefined },
    }),
  ],
  'DELETE /messages/{id}': [
    { ...GROUP_MEMBER, owner: 403 },
    ({ memberMessageId }) => ({ params: [memberMessageId] }),
  ],
  'PUT /messages/{id}/reaction': [
    GROUP_MEMBER,
    ({ post }) => ({ params: [post.id], body: { emoji: '👏' } }),
  ],
  'DELETE /messages/{id}/reaction': [GROUP_MEMBER, ({ post }) => ({ params: [post.id] })],
  'GET /groups/{id}/pin': [GROUP_MEMBER, addressGroup()],
  'PUT /groups/{id}/pin': [
    GROUP_OWNER,
    ({ groupId, post }) => ({ params: [groupId], body: { messageId: post.id } }),
  ],
  'GET /me/feeds': [ACTIVE_USER],
  'GET /me/overview': [ACTIVE_USER],
  'GET /home': [ACTIVE_USER],
  'PATCH /groups/{id}/feed': [
    GROUP_MEMBER,
    addressGroup({ body: { muted: true, readUpTo: `${TODAY}T15:00:00Z` } }),
  ],

  'GET /blocks': [ACTIVE_USER],
  'PUT /blocks/{userId}': [ACTIVE_USER, ({ authorId }) => ({ params: [authorId] })],
  'DELETE /blocks/{userId}': [ACTIVE_USER, ({ authorId }) => ({ params: [authorId] })],
  'POST /reports': [
    GROUP_MEMBER,
    ({ groupId, authorId, post }) => ({
      body: {
        groupId,
        targetUserId: authorId,
        messageId: post.id,
        reason: 'other',
        note: 'Off topic',
      },
    }),
  ],
  'GET /groups/{id}/reports': [GROUP_OWNER, addressGroup()],
  'POST /reports/{id}/review': [
    GROUP_OWNER,
    ({ caseId }) => ({ params: [caseId], body: { action: 'hide' } }),
  ],
  'GET /reports/{id}/image': [GROUP_OWNER, ({ caseId }) => ({ params: [caseId] })],

  'GET /groups/{id}/trail': [GROUP_MEMBER, addressGroup()],
  'PUT /groups/{id}/trail': [GROUP_OWNER, addressGroup({ body: { trailKey: 'kungsleden' } })],
  'GET /groups/{id}/most-improved': [GROUP_MEMBER, addressGroup()],
  'GET /groups/{id}/recap': [GROUP_MEMBER, addressGroup({ query: { week: '2026-02-23' } })],
  'PUT /groups/{id}/cheers/{userId}': [
    GROUP_MEMBER,
    ({ groupId, authorId }) => ({ params: [groupId, authorId] }),
  ],
  'GET /me/cheers': [ACTIVE_USER],
  'POST /me/cheers/dismiss': [ACTIVE_USER, () => ({ body: { upTo: `${TODAY}T15:00:00Z` } })],
  'GET /me/badges': [ACTIVE_USER],
  'GET /me/records': [ACTIVE_USER],

  'GET /console': [ANYONE],
  'POST /console/code': [ANYONE, buildCodeRequest],
  'POST /console/session': [WRONG_CODE, buildWrongCode],
  'POST /console/sign-out': [MODERATOR],
  'GET /console/queue': [MODERATOR, () => ({ query: { page: 1 } })],
  'GET /console/hidden': [MODERATOR, () => ({ query: { page: 1 } })],
  'GET /console/log': [MODERATOR, () => ({ query: { page: 1 } })],
  'POST /console/reports/{id}': [
    MODERATOR,
    ({ escalatedCaseId }) => ({
      params: [escalatedCaseId],
      body: { action: 'suspend', reason: 'Spam' },
    }),
  ],
  'GET /console/reports/{id}/image': [
    MODERATOR,
    ({ escalatedCaseId }) => ({ params: [escalatedCaseId] }),
  ],
  'GET /console/accounts': [MODERATOR],
  'POST /console/accounts': [MODERATOR, () => ({ body: { email: 'author@example.com' } })],
  'POST /console/accounts/{id}/suspend': [
    MODERATOR,
    ({ authorId }) => ({ params: [authorId], body: { reason: 'Spam' } }),
  ],
  'POST /console/accounts/{id}/reinstate': [
    MODERATOR,
    ({ suspendedId }) => ({ params: [suspendedId] }),
  ],
  'POST /console/accounts/{id}/reopen-age-gate': [
    MODERATOR,
    ({ underAgeId }) => ({ params: [underAgeId] }),
  ],
};

export function buildValidRequest(route: string, scenario: Scenario): RouteRequest {
  const [, buildRequest] = ACCESS_TABLE[route];
  return buildRequest?.(scenario) ?? {};
}

/** The headers of a caller whom the route lets in. */
export function getAllowedHeaders(route: string, scenario: Scenario) {
  const [expected] = ACCESS_TABLE[route];
  const actor = (['owner', 'member', 'moderator'] as const).find((name) => expected[name] === 'ok');
  return scenario.headersByActor[actor ?? 'signedOut'];
}
