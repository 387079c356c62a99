import type { Socket, SocketHandlers } from '../services';

export const ABNORMAL_CLOSE_CODE = 1006;

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = (event) => handlers.onMessage(String(event.data));
  webSocket.onclose = (event) => handlers.onClose(event.code ?? ABNORMAL_CLOSE_CODE);
  return {
    send: (text) => webSocket.send(text),
    close: () => webSocket.close(),
  };
}
