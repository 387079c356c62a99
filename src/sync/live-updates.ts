import type { Network, Socket } from '@/services/services';

import { getBackoffDelayMs } from './backoff';

export interface LiveUpdatesOptions {
  apiUrl: string;
  network: Pick<Network, 'openSocket'>;
  getToken(): string;
  /** Called when the office's revision may have changed, and when the server ends the session. */
  onChange(): void;
}

const SESSION_REFUSED_CLOSE_CODE = 4401;

/** Keeps a WebSocket open between `start` and `stop`, reconnecting with backoff. */
export class LiveUpdates {
  private socket: Socket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;

  constructor(private readonly options: LiveUpdatesOptions) {}

  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.failureCount = 0;
    this.connect();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.reconnectTimer);
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }

  private connect(): void {
    const { options } = this;
    const url = `${options.apiUrl.replace(/^http/, 'ws')}/sync/live`;
    const socket = options.network.openSocket(url, {
      onOpen: () => socket.send(JSON.stringify({ token: options.getToken() })),
      onMessage: () => {
        this.failureCount = 0;
        options.onChange();
      },
      onClose: (code) => {
        if (this.socket !== socket) return;
        this.socket = null;
        this.failureCount += 1;
        this.reconnectTimer = setTimeout(
          () => this.connect(),
          getBackoffDelayMs(this.failureCount),
        );
        if (code === SESSION_REFUSED_CLOSE_CODE) options.onChange();
      },
    });
    this.socket = socket;
  }
}
