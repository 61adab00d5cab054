import { clientFrameSchema, type SocketFrame } from '@wayfellow/core/contracts/socket';
import type { FakeState } from './fakeState';

/** The part of a WebSocket that the app's socket client uses. */
class FakeSocket {
  readonly OPEN = 1;
  readonly groupIds = new Set<string>();
  readyState = 0;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(
    private readonly state: FakeState,
    readonly userId: string,
  ) {}

  send(payload: string) {
    const { groupId } = clientFrameSchema.parse(JSON.parse(payload));
    if (this.state.groups.get(groupId)?.joinedAtByUserId.has(this.userId)) {
      this.groupIds.add(groupId);
      this.receiveFrame({ type: 'joined', data: { groupId } });
    } else {
      this.receiveFrame({ type: 'error', data: { code: 'not_found', message: '', groupId } });
    }
  }

  receiveFrame(frame: SocketFrame) {
    if (this.readyState === this.OPEN) this.onmessage?.({ data: JSON.stringify(frame) });
  }

  close() {
    this.readyState = 3;
    this.onclose?.({ code: 1006 });
  }
}

export type FakeEmitter = ReturnType<typeof createFakeEmitter>;

/** An in-process stand-in for `/ws`, with the same frames. */
export function createFakeEmitter(state: FakeState) {
  const sockets: FakeSocket[] = [];
  return {
    sockets,
    openSocket(_url: string, token: string) {
      const socket = new FakeSocket(state, state.userIdByToken.get(token) ?? '');
      sockets.push(socket);
      void Promise.resolve().then(() => {
        if (!socket.userId) return socket.close();
        socket.readyState ||= socket.OPEN;
        socket.onopen?.();
      });
      return socket as unknown as WebSocket;
    },
    sendToUser(userId: string, frame: SocketFrame) {
      for (const socket of sockets) if (socket.userId === userId) socket.receiveFrame(frame);
    },
    /** `createFrame` returns null for a user who must get nothing. */
    sendToRoom(groupId: string, createFrame: (userId: string) => SocketFrame | null) {
      for (const socket of sockets.filter(({ groupIds }) => groupIds.has(groupId))) {
        const frame = createFrame(socket.userId);
        if (frame) socket.receiveFrame(frame);
      }
    },
  };
}
