import { accountRoutes, type TokenPair } from '@wayfellow/core/contracts/accounts';
import { createApi, createPublicApi } from '@/api/api';
import { isUnauthorized } from '@/api/requestError';

/** What the fixtures need of a server, in this process or another. */
export interface ReachableServer {
  url: string;
  clock: { now(): number };
  mailbox: { getLatestCode(email: string): string };
}

export type TestUser = Awaited<ReturnType<typeof signIn>>;

/** Sends JSON and resolves with the response, whatever its status. */
export async function sendRequest(
  server: { url: string },
  method: string,
  path: string,
  {
    token,
    body,
    headers,
  }: { token?: string; body?: unknown; headers?: Record<string, string> } = {},
) {
  const response = await fetch(server.url + path, {
    method,
    redirect: 'manual',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    text,
    body: isJson ? JSON.parse(text) : undefined,
  };
}

/** Signs in without passing any gate. The token is refreshed whenever the clock has outrun it. */
export async function signIn(server: ReachableServer, email: string) {
  const publicApi = createPublicApi({ apiUrl: server.url });
  await publicApi.call(accountRoutes.requestCode, { body: { email } });
  const body = { email, code: server.mailbox.getLatestCode(email) };
  const { user, ...initialTokens } = await publicApi.call(accountRoutes.createSession, { body });
  let tokens: TokenPair = initialTokens;
  let issuedAt = server.clock.now();

  async function getTokens() {
    if (server.clock.now() - issuedAt < 30 * 60_000) return tokens;
    try {
      tokens = await publicApi.call(accountRoutes.refreshSession, { body: tokens });
      issuedAt = server.clock.now();
    } catch (error) {
      // A revoked session keeps its old token, so that the test sees the server's 401.
      if (!isUnauthorized(error)) throw error;
    }
    return tokens;
  }

  const api = createApi(async (config) => {
    const headers = { ...config.headers, Authorization: `Bearer ${(await getTokens()).token}` };
    return publicApi.sendRequest({ ...config, headers });
  });

  return {
    id: user.id,
    email,
    server,
    api,
    getTokens,
    /** Calls a contract; rejects with a RequestError that has `status` and `code`. */
    call: api.call,
    async request(method: string, path: string, requestBody?: unknown) {
      return sendRequest(server, method, path, {
        token: (await getTokens()).token,
        body: requestBody,
      });
    },
  };
}

/** An adult who has finished onboarding. The address is made from the name. */
export async function createUser(
  server: ReachableServer,
  displayName: string,
  {
    timeZone = 'UTC',
    email = `${displayName.toLowerCase().replace(/\W+/g, '-')}@example.com`,
  } = {},
) {
  const user = await signIn(server, email);
  await user.call(accountRoutes.submitBirthDate, { body: { birthDate: '1990-05-17', timeZone } });
  await user.call(accountRoutes.acceptDisclaimer, { body: { accepted: true } });
  await user.call(accountRoutes.updateMe, { body: { displayName, healthAccess: 'granted' } });
  return user;
}
