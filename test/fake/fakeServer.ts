import { getSuccessStatus, type RouteContract } from '@wayfellow/core/contracts/route';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { RequestError } from '@/api/requestError';
import { createMovableClock } from '../../dev/server/movableClock';
import { addAccountRoutes, FAKE_SIGN_IN_CODE } from './fakeAccounts';
import { createFakeEmitter } from './fakeEmitter';
import { addFeedRoutes } from './fakeFeed';
import { addGoalRoutes } from './fakeGoals';
import { addGroupRoutes } from './fakeGroups';
import { addHomeRoutes } from './fakeHome';
import { addScoreRoutes } from './fakeScores';
import { addSeasonRoutes } from './fakeSeasons';
import { createFakeState, rejectRequest, type AddFakeRoute, type ReadFakeRoute } from './fakeState';

function parseInput(schema: RouteContract['body'], input: unknown) {
  const result = schema?.safeParse(input);
  if (result?.error) rejectRequest(422, 'invalid', result.error.issues[0]!.params);
  return result?.data;
}

/** The API's main calls in memory. Shapes come from the contracts and rules from core. */
export function createFakeServer(startTime = '2026-03-04T15:00:00Z') {
  const clock = createMovableClock({ now: () => Date.parse(startTime) });
  const state = createFakeState(clock);
  const emitter = createFakeEmitter(state);
  const bindings: { route: RouteContract; pattern: RegExp; handle(request: never): unknown }[] = [];

  const addRoute: AddFakeRoute = (route, handle) => {
    const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    bindings.unshift({ route, pattern, handle });
  };
  const readRoute: ReadFakeRoute = (route, request) =>
    bindings.find((binding) => binding.route === route)?.handle(request as never) as never;
  addAccountRoutes(addRoute, state);
  addGroupRoutes(addRoute, state, emitter);
  const { rankMembers, getVerifiedSteps } = addScoreRoutes(addRoute, state, emitter);
  addGoalRoutes(addRoute, state, getVerifiedSteps);
  addSeasonRoutes(addRoute, state, rankMembers);
  const { getBlockedIds } = addFeedRoutes(addRoute, state, emitter);
  addHomeRoutes(addRoute, readRoute, state, getBlockedIds);

  function handleRequest({ method, url = '', headers, ...config }: InternalAxiosRequestConfig) {
    const matches = bindings.filter(
      (binding) => binding.route.method === method!.toUpperCase() && binding.pattern.test(url),
    );
    const { route, pattern, handle } =
      matches.find((binding) => binding.route.path === url) ??
      matches[0] ??
      rejectRequest(404, 'not_found');
    const token = String(headers.Authorization).replace('Bearer ', '');
    const viewer = state.users.get(state.userIdByToken.get(token) ?? '');
    const params = { ...pattern.exec(url)!.groups };
    if (route.access !== 'public' && !viewer) rejectRequest(401, 'unauthorized');
    if (
      route.access === 'groupOwner' &&
      state.getGroup(params.id!, viewer!).ownerId !== viewer!.id
    ) {
      rejectRequest(403, 'owner_only');
    }
    const response = handle({
      viewer,
      params: parseInput(route.params, params),
      query: parseInput(route.query, config.params ?? {}),
      body: parseInput(route.body, config.data && JSON.parse(config.data)),
    } as never);
    // The copy through JSON stands in for the network, and lets a test send values outside the contract.
    const data = route.response && JSON.parse(JSON.stringify(response));
    return { status: getSuccessStatus(route), data };
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: '' };
    try {
      return { ...response, ...handleRequest(config) };
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const { status, code, params, message } = error;
      const rejection = {
        ...response,
        status: status!,
        data: { error: { code, params, message } },
      };
      throw new AxiosError(message, code, config, null, rejection);
    }
  };

  return {
    url: 'http://localhost',
    clock,
    state,
    emitter,
    /** A later binding of a route replaces the earlier one. */
    addRoute,
    hasRoute: (route: RouteContract) => bindings.some((binding) => binding.route === route),
    httpAdapter,
    openSocket: emitter.openSocket,
    mailbox: { getLatestCode: () => FAKE_SIGN_IN_CODE },
  };
}
