import { request, type IncomingMessage } from 'node:http';
import { DeviceEventEmitter, Platform } from 'react-native';
import NodeWebSocket from 'ws';

type HeaderList = [name: string, value: string][];

interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data?: { string?: string };
}

// Bound now, because a socket can close after Jest has torn down its module registry.
const emitEvent = DeviceEventEmitter.emit.bind(DeviceEventEmitter);

async function sendHttpRequest({ method, url, headers, data }: HttpRequest) {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, { method, headers, agent: false }, resolve).on('error', reject).end(data?.string);
  });
  const text = Buffer.concat(await response.toArray()).toString();
  return { status: response.statusCode, headers: response.headers, text };
}

/** The native halves of XMLHttpRequest, WebSocket and fetch, on Node's sockets. */
export function createNetworkModules() {
  const sockets = new Map<number, NodeWebSocket>();
  let lastRequestId = 0;

  function startRequest(id: number, httpRequest: HttpRequest) {
    sendHttpRequest(httpRequest).then(
      ({ status, headers, text }) => {
        emitEvent('didReceiveNetworkResponse', [id, status, headers]);
        emitEvent('didReceiveNetworkData', [id, text]);
        emitEvent('didCompleteNetworkResponse', [id, null]);
      },
      (error) => emitEvent('didCompleteNetworkResponse', [id, error.message]),
    );
  }

  function sendIosRequest(httpRequest: HttpRequest, onCreated: (id: number) => void) {
    lastRequestId += 1;
    onCreated(lastRequestId);
    startRequest(lastRequestId, httpRequest);
  }

  function sendAndroidRequest(
    method: string,
    url: string,
    id: number,
    headers: HeaderList,
    data: HttpRequest['data'],
  ) {
    startRequest(id, { method, url, headers: Object.fromEntries(headers), data });
  }

  function connectSocket(url: string, _protocols: null, { headers }: HttpRequest, id: number) {
    // Both systems add an Origin header.
    const socket = new NodeWebSocket(url, { headers, origin: backend.server.url });
    const emit = (name: string, fields = {}) => emitEvent(name, { id, ...fields });
    socket.on('open', () => emit('websocketOpen'));
    socket.on('message', (data) => emit('websocketMessage', { type: 'text', data: String(data) }));
    socket.on('close', (code, reason) => emit('websocketClosed', { code, reason: String(reason) }));
    socket.on('error', ({ message }) => emit('websocketFailed', { message }));
    sockets.set(id, socket);
  }

  class NativeResponse extends globalThis.expo.SharedObject {
    statusCode: number | undefined;

    get status() {
      return this.statusCode;
    }
  }

  class NativeRequest {
    response: NativeResponse;

    constructor(response: NativeResponse) {
      this.response = response;
    }

    async start(url: string, { method, headers }: { method: string; headers: HeaderList }) {
      const { status } = await sendHttpRequest({
        method,
        url,
        headers: Object.fromEntries(headers),
      });
      this.response.statusCode = status;
    }

    cancel() {}
  }

  return {
    Networking: {
      sendRequest: Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest,
      abortRequest() {},
    },
    WebSocketModule: {
      connect: connectSocket,
      send: (text: string, id: number) => sockets.get(id)!.send(text),
      close: (code: number, reason: string, id: number) => sockets.get(id)!.close(code, reason),
    },
    ExpoFetchModule: { NativeRequest, NativeResponse },
  };
}
