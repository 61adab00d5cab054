import type { ChallengeRule } from '@wayfellow/core/challenges';
import type { Clock } from '@wayfellow/core/clock';
import type { User } from '@wayfellow/core/contracts/accounts';
import type {
  ParsedRouteInput,
  RouteContract,
  RouteResponse,
} from '@wayfellow/core/contracts/route';
import type { Season } from '@wayfellow/core/contracts/seasons';
import { toIsoInstant, toUtcDate } from '@wayfellow/core/dates';
import type { ErrorCode, ErrorParams } from '@wayfellow/core/errors';
import { RequestError } from '@/api/requestError';

export interface FakeGroup {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  inviteExpiresAt: string;
  createdAt: string;
  rules: ChallengeRule[];
  joinedAtByUserId: Map<string, string>;
}

export type AddFakeRoute = <Route extends RouteContract>(
  route: Route,
  handleRequest: (request: ParsedRouteInput<Route> & { viewer: User }) => RouteResponse<Route>,
) => void;

/** Calls a route's current handler with parsed input. Undefined if the route has none. */
export type ReadFakeRoute = <Route extends RouteContract>(
  route: Route,
  request: { viewer: User; params?: object; query?: object },
) => RouteResponse<Route> | undefined;

export type FakeState = ReturnType<typeof createFakeState>;

export function rejectRequest(status: number, code: ErrorCode, params: ErrorParams = {}): never {
  throw new RequestError(status, code, code, params);
}

/** What the fake's route files share. Every member's day is the UTC day. */
export function createFakeState(clock: Clock) {
  const groups = new Map<string, FakeGroup>();
  return {
    clock,
    groups,
    users: new Map<string, User>(),
    userIdByToken: new Map<string, string>(),
    seasons: new Map<string, Omit<Season, 'status' | 'isFinal'>>(),
    getNow: () => toIsoInstant(clock.now()),
    getToday: () => toUtcDate(clock.now()),
    getGroup(groupId: string, viewer: User) {
      const group = groups.get(groupId);
      return group?.joinedAtByUserId.has(viewer.id) ? group : rejectRequest(404, 'not_found');
    },
  };
}
