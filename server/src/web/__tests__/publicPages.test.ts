import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { sendRequest } from '../../../../test/support/testUsers';
import { privacyNotice } from '../../locales/en/privacy';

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

test('a browser gets a page at an unknown address', async ({ server }) => {
  const { status, headers, text } = await sendRequest(server, 'GET', '/no/such/page', {
    headers: { accept: 'text/html' },
  });

  expect(status).toBe(404);
  expect(text).toContain('<h1>Page not found</h1>');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test('an API client gets JSON at an unknown address', async ({ server }) => {
  expect(await sendRequest(server, 'GET', '/no/such/route')).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
});

test('the privacy page holds every sentence of the notice', async ({ server }) => {
  const { lead, categories, sections } = privacyNotice;
  const paragraphs = [
    lead,
    ...categories.flatMap(({ stored, seenBy, kept }) => [stored, seenBy, kept]),
    ...sections.flatMap((section) => section.paragraphs),
  ];

  const { text } = await sendRequest(server, 'GET', '/privacy');

  const unescapedText = text.replaceAll('&#39;', "'").replaceAll('&quot;', '"');
  expect(paragraphs.filter((paragraph) => !unescapedText.includes(paragraph))).toEqual([]);
});
