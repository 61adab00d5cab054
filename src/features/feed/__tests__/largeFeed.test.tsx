import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { markAsRead } from '@/client/feed/readMarkers';
import { createFakeGroup, renderApp, runAndSettle } from '../../../../test/support/renderApp';
import { sendChat } from '../../../../test/support/testMessages';
import * as messageBubbleModule from '../messages/MessageBubble';
import { MessageList } from '../messages/MessageList';

const MESSAGE_COUNT = 10_000;

test('a feed of 10,000 messages mounts under 60 rows and renders only a new one', async () => {
  const { ana, ben, group } = await createFakeGroup();
  const { runtime } = await renderApp(ana, `/group/${group.id}?tab=members`);
  await screen.findByText('Ben');
  await runAndSettle(() => runtime.client.store.getState().account!.feeds.getFeed(group.id).sync());
  await runAndSettle(() => ana.setOnline(false));
  for (let index = 1; index <= MESSAGE_COUNT; index += 1) {
    const { createdAt } = await sendChat(ben, group.id, `Lap ${index}`);
    if (index === MESSAGE_COUNT)
      markAsRead(runtime.client.store.getState().account!, group.id, createdAt);
  }
  // Catching up loads all of them, which opening the feed alone would not.
  await runAndSettle(() => ana.setOnline(true));
  const bubbleSpy = jest.spyOn(messageBubbleModule, 'MessageBubble');
  await runAndSettle(() => fireEvent.press(screen.getByRole('tab', { name: 'Feed' })));
  await runAndSettle();

  expect(screen.UNSAFE_getByType(MessageList).props.rows).toHaveLength(MESSAGE_COUNT);
  expect(screen.getByText(`Lap ${MESSAGE_COUNT}`)).toBeTruthy();
  expect(screen.getAllByText(/^Lap /).length).toBeLessThan(60);

  bubbleSpy.mockClear();
  await runAndSettle(() => sendChat(ben, group.id, 'One more'));

  const renderedBodies = bubbleSpy.mock.calls.map(([{ message }]) => message.body);
  expect(new Set(renderedBodies)).toEqual(new Set(['One more']));
}, 180_000);
