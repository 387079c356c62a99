import { BUNDLED_CALENDAR_TABLE, type CalendarTable } from '@/domain/bikram-sambat';
import type { Office } from '@/domain/catalog';
import type { Clock } from '@/services/services';

import { buildOffice, TEST_CREDENTIALS } from '../factories';
import { ACCOUNT_ROUTES } from './account-routes';
import { Accounts } from './accounts';
import { handleBillHistory } from './bill-history-route';
import { FakeNetwork } from './fake-network';
import { FakeOffice } from './fake-office';
import { FaultSwitch, type Fault } from './faults';
import {
  createErrorResponse,
  createResponse,
  HttpError,
  type FakeRequest,
  type FakeResponse,
} from './http';
import { handlePull } from './pull-route';
import { handlePush } from './push-route';
import { matchRoute, type ApiState, type RouteHandler, type Routes } from './route';
import { STAFF_ROUTES } from './staff-routes';

/**
 * An in-memory API for tests. `test/contract` runs one suite against it and the real server.
 *
 * @example
 * const api = new FakeApi({ clock });
 * const office = api.addOffice();
 * const staff = office.addStaff({ email: 'clerk@example.com', role: 'clerk' });
 * const session = api.accounts.startSession({ office, staff });
 * const network = api.createNetwork(); // One for each phone: `Services.network`.
 * network.setFault({ type: 'lost_reply', path: '/sync/push', requestCount: 1 });
 */
export class FakeApi implements ApiState {
  readonly clock: Clock;
  readonly accounts: Accounts;
  readonly offices: FakeOffice[] = [];
  calendarTable: CalendarTable = BUNDLED_CALENDAR_TABLE;
  /** Every request that reached the server, oldest first. */
  readonly requests: FakeRequest[] = [];
  readonly faultSwitch = new FaultSwitch();
  private readonly networks: FakeNetwork[] = [];
  private readonly routes: Routes = {
    ...ACCOUNT_ROUTES,
    ...STAFF_ROUTES,
    'POST /sync/push': handlePush,
    'GET /sync/pull': handlePull,
    'GET /bills': handleBillHistory,
  };

  constructor({ clock = { getNow: () => new Date() } }: { clock?: Clock } = {}) {
    this.clock = clock;
    this.accounts = new Accounts(clock);
  }

  createNetwork(): FakeNetwork {
    const network = new FakeNetwork(this);
    this.networks.push(network);
    return network;
  }

  /** Sets a fault for every phone; null ends it. */
  setFault(fault: Fault | null): void {
    this.faultSwitch.setFault(fault);
    this.networks.forEach((network) => network.dropRefusedSockets());
  }

  /** Adds or replaces a route, such as `GET /reports/{kind}`. */
  setRoute(route: string, handler: RouteHandler): void {
    this.routes[route] = handler;
  }

  /** The defaults are the office of the record builders, so that their codes verify. */
  addOffice(overrides: Partial<Office> = {}, secret = TEST_CREDENTIALS.officeSecret): FakeOffice {
    const office = new FakeOffice(buildOffice(overrides), secret);
    this.offices.push(office);
    return office;
  }

  getOffice(code: string): FakeOffice {
    const office = this.offices.find((candidate) => candidate.getRow().code === code);
    if (office === undefined) throw new Error(`No office has the code ${code}`);
    return office;
  }

  async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    this.requests.push(request);
    try {
      for (const [route, handler] of Object.entries(this.routes)) {
        const routeRequest = matchRoute(route, request);
        if (routeRequest !== null) return createResponse(200, await handler(routeRequest, this));
      }
      throw new HttpError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
    } catch (error) {
      if (error instanceof HttpError) return createErrorResponse(error);
      throw error;
    }
  }
}
