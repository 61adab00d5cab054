import type { z } from 'zod';

/**
 * - `public`: no sign-in.
 * - `account`: any signed-in account, also a blocked or suspended one.
 * - `onboarding`: an active account that may not have passed the gates yet.
 * - `ownData`: past the age gate and the disclaimer; may be suspended.
 * - `user`: past both gates and active.
 * - `groupMember`, `groupOwner`: a `user` with that role in the addressed group.
 * - `moderator`: a console session; a member's token never qualifies.
 */
export type AccessLevel =
  | 'public'
  | 'account'
  | 'onboarding'
  | 'ownData'
  | 'user'
  | 'groupMember'
  | 'groupOwner'
  | 'moderator';

export interface RouteContract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: AccessLevel;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /**
   * A client skips a list item that has an enum value which it does not know. Where the item must
   * stay, the enum names its fallback with `catch`.
   */
  response?: z.ZodType;
  /** Defaults to 200 with a `response` schema and to 204 without one. */
  status?: number;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a caller passes: only the parts that the route declares. */
export type RouteInput<Route extends RouteContract> = {
  [Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** What a handler receives after validation. */
export type ParsedRouteInput<Route extends RouteContract> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteContract> = Route extends { response: z.ZodType }
  ? z.output<Route['response']>
  : undefined;

export function defineRoute<const Route extends RouteContract>(route: Route): Route {
  return route;
}

export function getSuccessStatus({ status, response }: RouteContract): number {
  return status ?? (response ? 200 : 204);
}
