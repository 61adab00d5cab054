import '@/locales/setUpTranslations';
import { expect, test } from 'vitest';
import { buildChatAnnouncement, buildSeasonAnnouncement } from '../groupAnnouncements';
import { buildCompletionAnnouncement, buildVerdictAnnouncement } from '../verdictAnnouncements';

const NOW = Date.parse('2026-03-04T15:00:00Z');
const GROUP = { id: 'group-1', name: 'Lunch Walkers', role: 'member', joinedDate: '2026-03-01' };
const EVIDENCE = {
  id: 'evidence-1',
  date: '2026-03-04',
  source: 'health_store',
  steps: 900,
  rejectReason: null,
};
const SEASON = {
  id: 'season-1',
  status: 'active',
  startDate: '2026-03-04',
  createdAt: '2026-03-04T14:00:00Z',
};

function buildCompletedGroup(groupName, completedAt = '2026-03-04T14:59:00Z') {
  return {
    groupName,
    daily: { id: groupName, groupId: groupName, metric: 'steps', target: 900, completedAt },
  };
}

test('a verified health sync is not announced', () => {
  expect(buildVerdictAnnouncement(EVIDENCE, [GROUP])).toBeUndefined();
});

test("a verified live session opens the day's receipt", () => {
  expect(
    buildVerdictAnnouncement({ ...EVIDENCE, source: 'live_session' }, [GROUP]).notice,
  ).toMatchObject({
    title: 'Your walk is verified',
    body: '900 steps from your live session.',
    path: '/group/group-1/receipt/2026-03-04',
  });
});

test('a health record rejected again under a new id is the same event', () => {
  const rejection = { ...EVIDENCE, rejectReason: 'cadence' };

  expect(buildVerdictAnnouncement({ ...rejection, id: 'evidence-2' }, [GROUP]).eventKeys).toEqual(
    buildVerdictAnnouncement(rejection, [GROUP]).eventKeys,
  );
});

test('a completion in several groups is one notice', () => {
  const groups = [buildCompletedGroup('Family'), buildCompletedGroup('Office')];

  expect(buildCompletionAnnouncement('daily', groups, 'km', NOW).notice.body).toBe(
    'You reached the target in 2 groups.',
  );
});

test('a completion from hours ago is not announced', () => {
  const groups = [buildCompletedGroup('Family', '2026-03-04T09:00:00Z')];

  expect(buildCompletionAnnouncement('daily', groups, 'km', NOW)).toBeUndefined();
});

test.each([
  [[1, 0], '1 unread message'],
  [[1000], '999+ unread messages'],
  [[2, 5], 'Unread messages in 2 groups'],
])('unread counts %j read "%s"', (unreadCounts, expectedBody) => {
  const groups = unreadCounts.map((unreadCount) => ({
    ...GROUP,
    unreadCount,
    latestUnreadAt: SEASON.createdAt,
  }));

  expect(buildChatAnnouncement(groups).notice.body).toBe(expectedBody);
});

test('the owner is not told of their own season', () => {
  expect(buildSeasonAnnouncement({ ...GROUP, role: 'owner' }, SEASON, NOW)).toBeUndefined();
});

test('a season created weeks ago is not announced', () => {
  expect(
    buildSeasonAnnouncement(GROUP, { ...SEASON, createdAt: '2026-02-10T14:00:00Z' }, NOW),
  ).toBeUndefined();
});

test('a rejected live session is named by its steps, not as a part', () => {
  const evidence = { ...EVIDENCE, source: 'live_session', steps: 900, rejectReason: 'speed' };

  expect(buildVerdictAnnouncement(evidence, [GROUP]).notice.title).toBe(
    "900 steps from your live session didn't count",
  );
});
