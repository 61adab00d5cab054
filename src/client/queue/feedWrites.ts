import { feedRoutes, type MessageKind } from '@wayfellow/core/contracts/feed';
import { isNotFound } from '@/api/requestError';
import { uploadPhoto } from '@/api/uploadPhoto';
import type { Photo } from '@/services/photos';
import { defineWriteKind } from './writeKind';

interface MessagePayload {
  groupId: string;
  kind: MessageKind;
  body: string;
  photo: Photo | null;
  replyToId?: string;
}

interface ReactionPayload {
  groupId: string;
  messageId: string;
  /** Null removes the reaction. */
  emoji: string | null;
}

function getPartitionKey({ groupId }: { groupId: string }): string {
  return `feed.${groupId}`;
}

export const feedWrites = {
  message: defineWriteKind({
    getPartitionKey,
    async send(
      { api, services },
      { groupId, kind, body, photo, replyToId }: MessagePayload,
      writeId,
    ) {
      if (photo) {
        const upload = { groupId, imageId: writeId, fileName: photo.fileName };
        await uploadPhoto(api, services.photoFiles, upload);
      }
      return api.call(feedRoutes.sendMessage, {
        params: { id: groupId },
        body: { id: writeId, kind, body, replyToId, imageId: photo ? writeId : undefined },
      });
    },
    async release({ services }, { photo }) {
      if (photo) await services.photoFiles.remove(photo.fileName);
    },
  }),
  reaction: defineWriteKind({
    getPartitionKey,
    // The message has been deleted.
    isObsolete: isNotFound,
    send({ api }, { messageId, emoji }: ReactionPayload) {
      const params = { id: messageId };
      return emoji === null
        ? api.call(feedRoutes.deleteReaction, { params })
        : api.call(feedRoutes.setReaction, { params, body: { emoji } });
    },
  }),
};
