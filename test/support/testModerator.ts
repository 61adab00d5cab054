import { MODERATOR_EMAIL } from './testServer';
import type { ReachableServer } from './testUsers';
import { waitUntil } from './waitUntil';

export type TestModerator = Awaited<ReturnType<typeof signInModerator>>;

/** Requests pages and posts forms with a cookie jar, and with the CSRF token of the latest page. */
export function createFormClient(
  server: { url: string },
  baseHeaders: Record<string, string> = {},
) {
  const cookies = new Map<string, string>();
  let csrfToken = '';

  function getHeaders() {
    return { ...baseHeaders, cookie: [...cookies.values()].join('; '), 'x-csrf-token': csrfToken };
  }

  async function request(method: string, path: string, form?: Record<string, string>) {
    const response = await fetch(server.url + path, {
      method,
      redirect: 'manual',
      headers: getHeaders(),
      body: form && new URLSearchParams(form),
    });
    for (const header of response.headers.getSetCookie()) {
      cookies.set(header.split('=')[0]!, header.split(';')[0]!);
    }
    const text = await response.text();
    csrfToken = text.match(/name="_csrf" value="([^"]+)"/)?.[1] ?? csrfToken;
    return { status: response.status, headers: response.headers, text };
  }

  return { request, getHeaders };
}

function findLatestCode(server: ReachableServer, email: string) {
  try {
    return server.mailbox.getLatestCode(email);
  } catch {
    return undefined;
  }
}

export async function signInModerator(server: ReachableServer, email = MODERATOR_EMAIL) {
  const client = createFormClient(server);
  const previousCode = findLatestCode(server, email);
  await client.request('GET', '/console');
  await client.request('POST', '/console/code', { email });
  const code = await waitUntil(`${email} has a console code`, () => {
    const latestCode = findLatestCode(server, email);
    return latestCode !== previousCode && latestCode;
  });

  /** Rejects unless the console accepts the form. */
  async function submitForm(path: string, form: Record<string, string> = {}) {
    const { status, text } = await client.request('POST', path, form);
    if (status !== 303) throw new Error(`POST ${path} returned ${status}: ${text}`);
  }
  await submitForm('/console/session', { email, code });

  return {
    ...client,
    email,
    submitForm,
    suspendUser: (userId: string, reason = 'Repeated harassment') =>
      submitForm(`/console/accounts/${userId}/suspend`, { reason }),
    /** The ids of the cases on a list page, in the page's order. */
    async listCaseIds(path = '/console/queue') {
      const { text } = await client.request('GET', path);
      const matches = text.matchAll(/action="\/console\/reports\/([\w-]+)"/g);
      return [...new Set([...matches].map((match) => match[1]!))];
    },
  };
}
