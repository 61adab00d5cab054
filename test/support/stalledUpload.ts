import { randomUUID } from 'node:crypto';
import { request as sendHttpRequest } from 'node:http';
import type { TestUser } from './testUsers';

/** Sends all of a photo but its last byte. `finish` sends that; `abort` disconnects. */
export async function startStalledUpload(user: TestUser, groupId: string, bytes: Buffer) {
  const { token } = await user.getTokens();
  const request = sendHttpRequest(`${user.server.url}/groups/${groupId}/images/${randomUUID()}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      'content-length': bytes.length,
    },
  });
  const upload = {
    status: undefined as number | undefined,
    isBodySent: false,
    finish: () => void request.end(bytes.subarray(-1)),
    abort: () => void request.destroy(),
  };
  request.on('error', () => undefined);
  request.on('response', (response) => {
    upload.status = response.resume().statusCode;
  });
  request.write(bytes.subarray(0, -1), () => {
    upload.isBodySent = true;
  });
  return upload;
}
