import { z } from 'zod';

import type { Socket, SocketHandlers } from '@/services/services';

import type { Accounts, Caller } from './accounts';
import type { FakeOffice } from './fake-office';

const CLOSE_CODES = { normal: 1000, abnormal: 1006, unauthorized: 4401 };
const authenticationSchema = z.object({ token: z.string() });

/** Events are delivered as microtasks, so they also arrive under jest's fake timers. */
function scheduleEvent(deliverEvent: () => void): void {
  void Promise.resolve().then(deliverEvent);
}

/** The client's end of `/sync/live`. */
export class LiveSocket implements Socket {
  private isClosed = false;
  private authenticationMessage = '';
  private office: FakeOffice | null = null;
  private sentRevision = 0;

  constructor(
    private readonly accounts: Accounts,
    private readonly handlers: SocketHandlers,
    /** While this returns false, the socket delivers nothing, as on a link that never answers. */
    private readonly isResponsive: () => boolean,
  ) {
    scheduleEvent(() => {
      if (!this.isClosed && isResponsive()) handlers.onOpen();
    });
  }

  send(text: string): void {
    if (this.isClosed || this.authenticationMessage !== '') return;
    this.authenticationMessage = text;
    this.scheduleRevision();
  }

  close(): void {
    this.closeWithCode(CLOSE_CODES.normal);
  }

  disconnect(): void {
    this.closeWithCode(CLOSE_CODES.abnormal);
  }

  private readonly scheduleRevision = (): void => {
    scheduleEvent(() => {
      if (this.isClosed || !this.isResponsive()) return;
      const office = this.findCaller()?.office;
      if (office === undefined) return this.closeWithCode(CLOSE_CODES.unauthorized);

      this.office = office;
      office.revisionListeners.add(this.scheduleRevision);
      if (office.revision === this.sentRevision) return;
      this.sentRevision = office.revision;
      this.handlers.onMessage(JSON.stringify({ revision: office.revision }));
    });
  };

  private findCaller(): Caller | null {
    try {
      const { token } = authenticationSchema.parse(JSON.parse(this.authenticationMessage));
      return this.accounts.getCaller(token);
    } catch {
      return null;
    }
  }

  private closeWithCode(code: number): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.office?.revisionListeners.delete(this.scheduleRevision);
    scheduleEvent(() => this.handlers.onClose(code));
  }
}
