import { z } from 'zod';
import { createIssue } from '../errors';
import { hasVisibleText } from '../messageText';
import { createTextSchema, idParamsSchema, idSchema, instantSchema } from './common';
import { highlightSchema } from './highlights';
import { defineRoute } from './route';

export const MAX_MESSAGE_LENGTH = 1000;
export const FEED_PAGE_SIZE = 50;
export const MAX_FEED_PAGE_SIZE = 200;
export const MAX_UNREAD_COUNT = 1000;

const messageBodySchema = createTextSchema('message', 0, MAX_MESSAGE_LENGTH, (text) =>
  hasVisibleText(text) ? text : '',
);

const messageKindSchema = z.enum(['chat', 'post']);

const FLAG = String.raw`\p{Regional_Indicator}{2}`;
const KEYCAP = String.raw`[#*0-9]\uFE0F?\u20E3`;
const PICTOGRAPH = String.raw`\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F\u{E0020}-\u{E007F}]{0,8}`;
const EMOJI_PATTERN = new RegExp(
  String.raw`^(${FLAG}|${KEYCAP}|${PICTOGRAPH}(\u200D${PICTOGRAPH}){0,4})$`,
  'u',
);

const emojiSchema = z
  .string()
  .trim()
  .refine((text) => EMOJI_PATTERN.test(text), 'Expected one emoji');

const reactionSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  emoji: z.string(),
});

export const messageSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  /** Null, like `authorName`, once the author has deleted their account. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  kind: z.enum([...messageKindSchema.options, 'highlight']),
  /** Null unless `kind` is `highlight`. The server writes those, with an empty `body`. */
  highlight: highlightSchema.nullable(),
  /** Empty for a photo without text, and when the message is hidden or erased. */
  body: z.string(),
  /** A path on the API; fetching it needs the bearer token. */
  imageUrl: z.string().nullable(),
  /** Width divided by height. */
  imageAspectRatio: z.number().nullable(),
  reactions: z.array(reactionSchema),
  /** The quoted message. All but `id` is null where the viewer may not see it. */
  replyTo: z
    .object({
      id: idSchema,
      body: z.string().nullable(),
      authorId: idSchema.nullable(),
      authorName: z.string().nullable(),
      highlight: highlightSchema.nullish(),
    })
    .nullable(),
  /** The word filter matched the body, so the app folds it behind "Show". */
  offensive: z.boolean(),
  hidden: z.boolean(),
  /** The author deleted it. Only `since` pages and events carry such a message. */
  erased: z.boolean(),
  createdAt: instantSchema,
  /** Rises strictly within a group, in commit order. */
  changedAt: instantSchema,
});

const messagePageSchema = z.object({ messages: z.array(messageSchema), hasMore: z.boolean() });

const pageQuerySchema = z
  .object({
    limit: z.coerce.number<number>().int().min(1).max(MAX_FEED_PAGE_SIZE).default(FEED_PAGE_SIZE),
    before: instantSchema.optional(),
    since: instantSchema.optional(),
  })
  .refine(({ before, since }) => !before || !since, 'Expected either before or since, not both');

const feedSummarySchema = z.object({
  groupId: idSchema,
  /** Other members' visible messages after `readUpTo`, up to MAX_UNREAD_COUNT. */
  unreadCount: z.int(),
  /** The `createdAt` of the newest unread message. */
  latestUnreadAt: instantSchema.nullable(),
  readUpTo: instantSchema,
  muted: z.boolean(),
  /** Whether the feed gets highlights about the viewer. */
  sharesHighlights: z.boolean(),
});

export type Message = z.infer<typeof messageSchema>;
export type MessageKind = z.infer<typeof messageKindSchema>;
export type MessagePage = z.infer<typeof messagePageSchema>;
export type MessagePageQuery = z.infer<typeof pageQuerySchema>;
export type Reaction = z.infer<typeof reactionSchema>;
export type FeedSummary = z.infer<typeof feedSummarySchema>;

export const feedRoutes = {
  sendMessage: defineRoute({
    method: 'POST',
    path: '/groups/:id/messages',
    access: 'groupMember',
    summary: 'Send a chat message or a post',
    params: idParamsSchema,
    body: z
      .object({
        id: idSchema,
        kind: messageKindSchema,
        body: messageBodySchema,
        /** An image that the sender has uploaded to this group. */
        imageId: idSchema.optional(),
        /** A message of this group. */
        replyToId: idSchema.optional(),
      })
      .refine(({ body, imageId }) => body !== '' || imageId, {
        ...createIssue('Expected non-empty text', { reason: 'text_empty', subject: 'message' }),
        path: ['body'],
      })
      .refine(({ kind, imageId }) => kind === 'post' || !imageId, {
        path: ['imageId'],
        error: 'Expected only with kind "post"',
      }),
    response: messageSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/groups/:id/messages',
    access: 'groupMember',
    summary: 'List messages created before an instant (newest first) or changed since one',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: messagePageSchema,
  }),
  deleteMessage: defineRoute({
    method: 'DELETE',
    path: '/messages/:id',
    access: 'groupMember',
    summary: "Delete one of the viewer's own messages",
    params: idParamsSchema,
    response: messageSchema,
  }),
  setReaction: defineRoute({
    method: 'PUT',
    path: '/messages/:id/reaction',
    access: 'groupMember',
    summary: "Set or replace the viewer's reaction",
    params: idParamsSchema,
    body: z.object({ emoji: emojiSchema }),
    response: messageSchema,
  }),
  deleteReaction: defineRoute({
    method: 'DELETE',
    path: '/messages/:id/reaction',
    access: 'groupMember',
    summary: "Remove the viewer's reaction",
    params: idParamsSchema,
    response: messageSchema,
  }),
  getPinnedMessage: defineRoute({
    method: 'GET',
    path: '/groups/:id/pin',
    access: 'groupMember',
    summary: 'Read the pinned message; null without one that the viewer may see',
    params: idParamsSchema,
    response: z.object({ message: messageSchema.nullable() }),
  }),
  setPinnedMessage: defineRoute({
    method: 'PUT',
    path: '/groups/:id/pin',
    access: 'groupOwner',
    summary: 'Pin a message, or with null remove the pin',
    params: idParamsSchema,
    body: z.object({ messageId: idSchema.nullable() }),
  }),
  listFeedSummaries: defineRoute({
    method: 'GET',
    path: '/me/feeds',
    access: 'user',
    summary: "List the unread count and mute setting of each of the viewer's groups",
    response: z.object({ feeds: z.array(feedSummarySchema) }),
  }),
  updateFeedPreferences: defineRoute({
    method: 'PATCH',
    path: '/groups/:id/feed',
    access: 'groupMember',
    summary: 'Mute a group, or mark its messages as read',
    params: idParamsSchema,
    body: z.object({
      muted: z.boolean().optional(),
      /** False also erases the earlier highlights about the viewer. */
      sharesHighlights: z.boolean().optional(),
      readUpTo: instantSchema.optional(),
    }),
  }),
};
