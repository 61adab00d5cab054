import type { CookieSerializeOptions } from '@fastify/cookie';

// Lax, not strict, so that the link in an escalation mail opens signed in.
export const CONSOLE_COOKIE_OPTIONS: CookieSerializeOptions = {
  path: '/console',
  httpOnly: true,
  secure: true,
  sameSite: 'lax',
};
