import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { sendRequest } from '../../../../test/support/testUsers';

test('public pages are HTML under a policy that allows no script', async ({ server }) => {
  for (const path of ['/', '/privacy', '/rules', '/contact']) {
    const { status, headers, text } = await sendRequest(server, 'GET', path);

    expect(status).toBe(200);
    expect(headers.get('content-type')).toContain('text/html');
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
    expect(text).toContain('· Wayfellow</title>');
    expect(text).not.toMatch(/<script|<style|style=|https?:\/\//);
  }
});

test('the contact page names the support address', async ({ server }) => {
  const { text } = await sendRequest(server, 'GET', '/contact');

  expect(text).toContain('mailto:support@example.com');
});
