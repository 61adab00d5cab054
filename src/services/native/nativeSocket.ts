/** React Native's WebSocket takes handshake headers, which the DOM's typings do not declare. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createSocketOpener(
  WebSocketClass: NativeWebSocket,
): (url: string, token: string) => WebSocket {
  return (url, token) =>
    new WebSocketClass(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
}
