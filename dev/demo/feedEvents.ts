import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { countDaysBetween, type IsoDate } from '@wayfellow/core/dates';
import type { Api } from '@/api/api';
import { CONVERSATIONS, type DemoMessage } from './conversations';
import { DEMO_GROUP_ID, type DemoContext, type DemoEvent } from './demoContext';
import { drawLandscapePhoto } from './landscapePhoto';
import { WALKERS } from './people';
import { getSeededFraction, getSeededId } from './seededValues';

const FIRST_CHAT_DAY_INDEX = 35;
const EARLIEST_CHAT_HOUR = 9;
const HOURS_BETWEEN_MESSAGES = 0.4;
// The clock jumps between events, so the server's own timer would miss these days' highlights.
const HIGHLIGHT_HOURS = [8, 21.5];

async function uploadPhoto(api: Api, seed: string): Promise<string> {
  const imageId = getSeededId(`photo ${seed}`);
  await api.sendRequest({
    method: 'PUT',
    url: `/groups/${DEMO_GROUP_ID}/images/${imageId}`,
    headers: { 'content-type': 'image/jpeg' },
    data: await drawLandscapePhoto(seed),
  });
  return imageId;
}

async function sendMessage(
  demo: DemoContext,
  message: DemoMessage,
  { id, replyToId }: { id: string; replyToId?: string },
): Promise<void> {
  const author = WALKERS[message.author];
  const api = demo.getApi(author);
  const imageId = message.hasPhoto ? await uploadPhoto(api, id) : undefined;
  const { authorId } = await api.call(feedRoutes.sendMessage, {
    params: { id: DEMO_GROUP_ID },
    body: { id, kind: message.isPost ? 'post' : 'chat', body: message.body, imageId, replyToId },
  });

  const readers = Object.values(WALKERS).filter((walker) => walker !== author);
  for (const [index, reader] of readers.entries()) {
    const emoji = message.reactions?.[index];
    if (!emoji) break;
    await demo.getApi(reader).call(feedRoutes.setReaction, { params: { id }, body: { emoji } });
  }

  if (message.isPinned) {
    await demo.getApi(WALKERS.ana).call(feedRoutes.setPinnedMessage, {
      params: { id: DEMO_GROUP_ID },
      body: { messageId: id },
    });
  }

  if (message.isReported) {
    await demo.getApi(WALKERS.elif).call(safetyRoutes.createReport, {
      body: { groupId: DEMO_GROUP_ID, targetUserId: authorId, messageId: id, reason: 'spam' },
    });
  }
}

export function listFeedEvents(demo: DemoContext, date: IsoDate): DemoEvent[] {
  const chatDayIndex = countDaysBetween(demo.firstDate, date) - FIRST_CHAT_DAY_INDEX;
  if (chatDayIndex < 0) return [];
  const firstHour = EARLIEST_CHAT_HOUR + 2 * getSeededFraction(`chat ${date}`);
  const messages = CONVERSATIONS[chatDayIndex % CONVERSATIONS.length] ?? [];
  const getMessageId = (index: number): string => getSeededId(`message ${date} ${index}`);
  const messageEvents = messages.map((message, index): DemoEvent => ({
    instant: demo.getInstant(date, firstHour + index * HOURS_BETWEEN_MESSAGES),
    run: () =>
      sendMessage(demo, message, {
        id: getMessageId(index),
        replyToId: message.isReply ? getMessageId(0) : undefined,
      }),
  }));
  const highlightEvents = HIGHLIGHT_HOURS.map((hour) => ({
    instant: demo.getInstant(date, hour),
    run: demo.runScheduledTasks,
  }));
  return [...messageEvents, ...highlightEvents];
}
