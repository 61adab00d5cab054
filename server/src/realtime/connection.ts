import type { Clock } from '@wayfellow/core/clock';
import { SOCKET_CLOSE_UNAUTHORIZED, type SocketFrame } from '@wayfellow/core/contracts/socket';
import type { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const MAX_FRAMES_PER_HEARTBEAT = 100;
const CLOSE_POLICY_VIOLATION = 1008;

export interface SocketCredentials {
  userId: string;
  token: string;
  tokenExpiresAt: number;
}

export function encodeFrame(frame: SocketFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** One client's socket, with the limits that apply to it. */
export class Connection {
  readonly groupIds = new Set<string>();
  private receivedFrameCount = 0;
  private isAwaitingPong = false;

  constructor(
    readonly socket: WebSocket,
    readonly credentials: SocketCredentials,
    private readonly clock: Clock,
  ) {
    const countFrame = (): void => {
      this.receivedFrameCount += 1;
      if (this.receivedFrameCount > MAX_FRAMES_PER_HEARTBEAT) {
        socket.close(CLOSE_POLICY_VIOLATION, 'Too many frames');
      }
    };
    socket.on('message', countFrame);
    socket.on('ping', countFrame);
    socket.on('pong', () => {
      this.isAwaitingPong = false;
      countFrame();
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Drops a slow reader instead of buffering for it; the client reconnects and catches up. */
  sendEncodedFrame(encodedFrame: Buffer): void {
    this.closeIfExpired();
    if (!this.isOpen) return;
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(encodedFrame, { binary: false });
  }

  sendFrame(frame: SocketFrame): void {
    this.sendEncodedFrame(encodeFrame(frame));
  }

  /** Called once per heartbeat interval. Ends the socket if the previous ping got no pong. */
  sendPing(): void {
    if (this.isAwaitingPong) return this.socket.terminate();
    this.isAwaitingPong = true;
    this.receivedFrameCount = 0;
    this.socket.ping();
  }

  closeIfExpired(): void {
    if (this.credentials.tokenExpiresAt <= this.clock.now()) this.closeAsUnauthorized();
  }

  /** Does not wait for the closing handshake, which the client could withhold. */
  closeAsExcess(): void {
    this.socket.close(CLOSE_POLICY_VIOLATION, 'Too many sockets');
    this.socket.terminate();
  }

  closeAsUnauthorized(): void {
    this.socket.close(SOCKET_CLOSE_UNAUTHORIZED, 'Unauthorized');
  }
}
