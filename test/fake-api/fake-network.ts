import type { AxiosAdapter } from 'axios';

import type { Network, Socket, SocketHandlers } from '@/services/services';

import type { Accounts } from './accounts';
import { FaultSwitch, type Fault } from './faults';
import type { FakeRequest, FakeResponse } from './http';
import { createHttpAdapter } from './http-adapter';
import { LiveSocket } from './live-socket';

const LIVE_PATH = '/sync/live';
const DISCONNECTING_FAULT_TYPES: Fault['type'][] = ['no_connection', 'proxy_error'];

interface Backend {
  accounts: Accounts;
  faultSwitch: FaultSwitch;
  handleRequest(request: FakeRequest): Promise<FakeResponse>;
}

/** One phone's connection to a `FakeApi`. */
export class FakeNetwork implements Network {
  readonly httpAdapter: AxiosAdapter;
  private isOnline = true;
  private readonly faultSwitch = new FaultSwitch();
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private sockets: LiveSocket[] = [];

  constructor(private readonly backend: Backend) {
    this.httpAdapter = createHttpAdapter(
      (request) => backend.handleRequest(request),
      (path) =>
        this.isOnline
          ? (this.faultSwitch.consumeFault(path) ?? backend.faultSwitch.consumeFault(path))
          : { type: 'no_connection' },
    );
  }

  readonly subscribe = (listener: (isOnline: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  };

  readonly openSocket = (_url: string, handlers: SocketHandlers): Socket => {
    const socket = new LiveSocket(this.backend.accounts, handlers, () => {
      return !this.isSocketRefused() && this.getSocketFault()?.type !== 'no_answer';
    });
    this.sockets.push(socket);
    this.dropRefusedSockets();
    return socket;
  };

  /** Airplane mode: unlike the `no_connection` fault, the phone is told about it. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.dropRefusedSockets();
    this.listeners.forEach((listener) => listener(isOnline));
  }

  /** Sets a fault for this phone alone; null ends it. */
  setFault(fault: Fault | null): void {
    this.faultSwitch.setFault(fault);
    this.dropRefusedSockets();
  }

  dropRefusedSockets(): void {
    if (!this.isSocketRefused()) return;
    this.sockets.forEach((socket) => socket.disconnect());
    this.sockets = [];
  }

  private getSocketFault(): Fault | null {
    return this.faultSwitch.getFault(LIVE_PATH) ?? this.backend.faultSwitch.getFault(LIVE_PATH);
  }

  private isSocketRefused(): boolean {
    const fault = this.getSocketFault();
    return !this.isOnline || (fault !== null && DISCONNECTING_FAULT_TYPES.includes(fault.type));
  }
}
