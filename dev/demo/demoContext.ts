import { HOUR_MS, type DayWindow, type IsoDate } from '@wayfellow/core/dates';
import type { Server } from '@wayfellow/server/app';
import { createCalendar, getDayWindow, getMemberDate } from '@wayfellow/server/lib/memberCalendar';
import { startSession } from '@wayfellow/server/modules/accounts/sessions';
import { findOrCreateUser } from '@wayfellow/server/modules/accounts/users';
import { runScheduledTasks } from '@wayfellow/server/plugins/scheduledTasks';
import { AxiosHeaders } from 'axios';
import type { InjectOptions } from 'fastify';
import { createApi, type Api } from '@/api/api';
import type { DemoPerson } from './people';
import { getSeededId } from './seededValues';

export const DEMO_GROUP_ID = getSeededId('main group');
export const DISTANCE_GROUP_ID = getSeededId('distance group');

/** Something that demo people do, and the instant at which they do it. */
export interface DemoEvent {
  instant: number;
  run(): Promise<unknown>;
}

export interface DemoTimeline {
  /** The Monday on which the demo group is created. */
  firstDate: IsoDate;
  timeZone: string;
}

export interface DemoContext extends DemoTimeline {
  getDate(instant: number): IsoDate;
  getDay(date: IsoDate): DayWindow;
  /** `hour` may have a fraction. */
  getInstant(date: IsoDate, hour: number): number;
  getUserId(person: DemoPerson): Promise<string>;
  /** The product's own API, signed in as `person` and called in process. */
  getApi(person: DemoPerson): Api;
  runScheduledTasks(): Promise<void>;
}

export class DemoRequestError extends Error {}

export function createDemoContext({ app, context }: Server, timeline: DemoTimeline): DemoContext {
  const calendar = createCalendar(timeline.timeZone);
  const userIdsByEmail = new Map<string, string>();

  async function getUserId({ email }: DemoPerson): Promise<string> {
    const userId = userIdsByEmail.get(email) ?? (await findOrCreateUser(context, email)).id;
    userIdsByEmail.set(email, userId);
    return userId;
  }

  function getApi(person: DemoPerson): Api {
    return createApi(async ({ method, url, params, data, headers }) => {
      // A token lasts an hour, and the clock jumps further than that between events.
      const { token } = await startSession(context, await getUserId(person));
      const response = await app.inject({
        method: method as InjectOptions['method'],
        url,
        query: params,
        payload: data,
        headers: AxiosHeaders.from(headers as AxiosHeaders)
          .setAuthorization(`Bearer ${token}`)
          .toJSON(true),
      });
      if (response.statusCode >= 400) {
        throw new DemoRequestError(`${method} ${url} as ${person.email}: ${response.body}`);
      }
      return { status: response.statusCode, data: response.body && JSON.parse(response.body) };
    });
  }

  return {
    ...timeline,
    getDate: (instant) => getMemberDate(calendar, instant),
    getDay: (date) => getDayWindow(calendar, date),
    getInstant: (date, hour) => getDayWindow(calendar, date).start + Math.round(hour * HOUR_MS),
    getUserId,
    getApi,
    runScheduledTasks: () => runScheduledTasks(context),
  };
}
