import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { createFakeGroup, renderApp, runAndSettle } from '../../test/support/renderApp';
import { sendChat } from '../../test/support/testMessages';
import type { TestPhone } from '../../test/support/testPhone';

async function getUnreadCount(phone: TestPhone) {
  return (await phone.call(feedRoutes.listFeedSummaries)).feeds[0].unreadCount;
}

describe('with 300 unread messages', () => {
  async function setUpBacklog() {
    const setup = await createFakeGroup();
    for (let number = 1; number <= 300; number += 1)
      await sendChat(setup.ben, setup.group.id, `Message ${number}`);
    return setup;
  }

  test('the group shows the true count', async () => {
    await renderApp((await setUpBacklog()).ana, '/');

    expect(screen.getByLabelText('300 unread messages')).toHaveTextContent('300');
  });

  test('the feed opens at the first', async () => {
    const { ana, group } = await setUpBacklog();

    await renderApp(ana, `/group/${group.id}`);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
    expect(screen.getByText(/New$/)).toBeOnTheScreen();
  });

  test('only those on screen are marked as read', async () => {
    const { ana, group } = await setUpBacklog();

    await renderApp(ana, `/group/${group.id}`);
    await runAndSettle();
    await runAndSettle();

    expect(await getUnreadCount(ana)).toBeGreaterThan(270);
    expect(await getUnreadCount(ana)).toBeLessThan(300);
  });
});

test('a message that arrived in the background gets the marker', async () => {
  const { ana, ben, group } = await createFakeGroup();
  await sendChat(ana, group.id, 'Walk at noon?');
  await renderApp(ana, `/group/${group.id}`);
  await runAndSettle(() => ana.setForeground(false));
  await runAndSettle(() => sendChat(ben, group.id, 'Yes!'));

  await runAndSettle(() => ana.setForeground(true));

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('reading on another phone clears the count and the notice', async () => {
  const { ana, ben, group } = await createFakeGroup();
  const { createdAt } = await sendChat(ben, group.id, 'Morning!');
  await ana.services.push.show({ id: 'chat', kind: 'chat', title: '', body: '', path: '/' });
  await renderApp(ana, '/');

  await runAndSettle(() =>
    ana.call(feedRoutes.updateFeedPreferences, { params: group, body: { readUpTo: createdAt } }),
  );

  expect(screen.queryByLabelText('1 unread message')).toBeNull();
  expect(ana.services.push.shown).toEqual([]);
});
