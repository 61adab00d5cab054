import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { addDays, getWeekStart, toUtcDate } from '@wayfellow/core/dates';
import { createApi, createPublicApi, type Api } from '@/api/api';
import { STORE_VERSION } from '@/lib/storedValue';
import { WALKERS } from '../demo/people';
import { devRoutes } from '../devRoutes';
import { startDevServer } from '../server/startDevServer';

export type ScreenName =
  'home' | 'leaderboard' | 'challenges' | 'feed' | 'trail' | 'season' | 'journey';

export interface Demo {
  appUrl: string;
  /** The session storage of a phone on which a demo member is signed in. */
  tabStorage: Record<string, unknown>;
  screenPaths: Record<ScreenName, string>;
  stop(): Promise<void>;
}

/** To next week's Friday evening, when day and week have steps. The workbench needs it positive. */
function getClockOffset(now: number): number {
  const friday = addDays(getWeekStart(toUtcDate(now)), 11);
  return Date.parse(`${friday}T19:30:00Z`) - now;
}

function createApiWithHeaders(apiUrl: string, headers: Record<string, string>): Api {
  const { sendRequest } = createPublicApi({ apiUrl });
  return createApi((config) => sendRequest({ ...config, headers }));
}

/** Builds the demo data in the empty database at `databaseUrl`, for the web build at `appUrl`. */
export async function startDemo(databaseUrl: string, appUrl: string): Promise<Demo> {
  const clockOffsetMs = getClockOffset(Date.now());
  const server = await startDevServer({
    databaseUrl,
    port: 0,
    appOrigins: [appUrl],
    baseClock: { now: () => Date.now() + clockOffsetMs },
    timeZone: 'UTC',
    printLine: console.log,
  });

  const devApi = createApiWithHeaders(server.url, { Origin: appUrl });
  const { demoId } = await devApi.call(devRoutes.getStatus);
  const body = { email: WALKERS.ben.email };
  const { user, ...tokens } = await devApi.call(devRoutes.createSession, { body });
  const query = { userId: user.id };
  const { records } = await devApi.call(devRoutes.listHealthRecords, { query });
  const memberApi = createApiWithHeaders(server.url, { Authorization: `Bearer ${tokens.token}` });
  const [group] = (await memberApi.call(groupRoutes.listGroups)).groups;
  const [journey] = (await memberApi.call(weightRoutes.listJourneys)).journeys;
  if (!group || !journey) throw new Error(`${body.email} has no group or no journey in the demo`);

  return {
    appUrl,
    tabStorage: {
      'device.apiUrl': server.url,
      'device.clockOffsetMs': clockOffsetMs,
      // Without it, the workbench would reset the clock offset.
      'device.demoId': demoId,
      'device.healthAccess': 'granted',
      'device.healthRecords': records,
      'device.noticePermission': 'granted',
      'session.tokens': { version: STORE_VERSION, value: tokens },
      'session.user': { version: STORE_VERSION, value: user },
    },
    screenPaths: {
      home: '/',
      leaderboard: `/group/${group.id}?tab=leaderboard&period=week`,
      challenges: '/challenges',
      feed: `/group/${group.id}?tab=feed`,
      trail: `/group/${group.id}/trail`,
      season: '/season',
      journey: `/journey/${journey.seasonId}`,
    },
    stop: server.stop,
  };
}
