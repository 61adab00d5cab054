import type { TestServer } from '../support/testServer';

export interface RouteRequest {
  /** Values for the path's parameters, in order. */
  params?: unknown[];
  query?: Record<string, unknown>;
  /** A Buffer is sent as it is; anything else as JSON. */
  body?: unknown;
}

function encodeUrlValue(value: unknown) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed(),
  );
}

/** `route` is `METHOD /path/{parameter}`, as in the OpenAPI document. */
export async function sendRouteRequest(
  server: Pick<TestServer, 'url'>,
  route: string,
  { params = [], query = {}, body }: RouteRequest,
  headers: Record<string, string>,
) {
  const [method, pathTemplate] = route.split(' ');
  const remainingParams = [...params];
  const path = pathTemplate.replace(/{\w+}/g, () => encodeUrlValue(remainingParams.shift()));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  const response = await fetch(`${server.url}${path}?${search.join('&')}`, {
    method,
    redirect: 'manual',
    headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, text: await response.text() };
}
