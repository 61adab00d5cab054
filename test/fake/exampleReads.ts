import { ALL_ROUTES } from '../support/allRoutes';
import { buildExample } from '../support/buildExample';
import type { createFakeServer } from './fakeServer';

/** Answers each read that `server` does not implement with an example of its contract. */
export function addExampleReads(server: ReturnType<typeof createFakeServer>) {
  for (const route of ALL_ROUTES) {
    if (route.method === 'GET' && !server.hasRoute(route)) {
      server.addRoute(route, () => buildExample(route.response!).value);
    }
  }
}
