import { feedRoutes, type MessageKind } from '@wayfellow/core/contracts/feed';
import type { Photo } from '../../services/photos';
import { RequestError } from '../requestError';
import { uploadPhoto } from '../uploadPhoto';
import { defineWriteKind } from './writeKind';

interface MessagePayload {
  groupId: string;
  kind: MessageKind;
  body: string;
  photo: Photo | null;
}

interface ReactionPayload {
  groupId: string;
  messageId: string;
  /** Null removes the reaction. */
  emoji: string | null;
}

/** An unreadable file becomes a refusal; retrying it forever would hold up the whole queue. */
function rethrowUploadError(error: unknown): never {
  if (error instanceof RequestError) throw error;
  throw new RequestError(422, 'photo_unreadable', "The photo couldn't be read from this phone.");
}

export const feedWrites = {
  message: defineWriteKind({
    async send({ api, services }, { groupId, kind, body, photo }: MessagePayload, writeId) {
      if (photo) {
        const upload = { groupId, imageId: writeId, fileName: photo.fileName };
        await uploadPhoto(api, services.photoFiles, upload).catch(rethrowUploadError);
      }
      return api.call(feedRoutes.sendMessage, {
        params: { id: groupId },
        body: { id: writeId, kind, body, imageId: photo ? writeId : undefined },
      });
    },
    async release({ services }, { photo }) {
      if (photo) await services.photoFiles.remove(photo.fileName);
    },
  }),
  reaction: defineWriteKind({
    send({ api }, { messageId, emoji }: ReactionPayload) {
      const params = { id: messageId };
      return emoji === null
        ? api.call(feedRoutes.deleteReaction, { params })
        : api.call(feedRoutes.setReaction, { params, body: { emoji } });
    },
  }),
};
