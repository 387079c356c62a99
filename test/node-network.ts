import axios from 'axios';
import WebSocket from 'ws';

import type { Network } from '@/services/services';

/** Real HTTP and WebSocket connections from Node. */
export const NODE_NETWORK: Pick<Network, 'httpAdapter' | 'openSocket'> = {
  httpAdapter: axios.getAdapter('http'),
  openSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.on('open', () => handlers.onOpen());
    socket.on('message', (data) => handlers.onMessage(String(data)));
    socket.on('close', (code) => handlers.onClose(code));
    return socket;
  },
};
