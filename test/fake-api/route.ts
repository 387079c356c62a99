import type { CalendarTable } from '@/domain/bikram-sambat';
import type { Clock } from '@/services/services';

import type { Accounts } from './accounts';
import type { FakeOffice } from './fake-office';
import type { FakeRequest } from './http';

export interface ApiState {
  clock: Clock;
  accounts: Accounts;
  offices: FakeOffice[];
  calendarTable: CalendarTable;
}

export interface RouteRequest extends FakeRequest {
  /** The values of the `{name}` segments of the route's path. */
  params: Record<string, string>;
}

/** Returns the body of a 200 response, or throws `HttpError`. */
export type RouteHandler = (request: RouteRequest, state: ApiState) => unknown;

/** Keyed by method and path: `PATCH /staff/{uid}`. */
export type Routes = Record<string, RouteHandler>;

export function matchRoute(route: string, request: FakeRequest): RouteRequest | null {
  const pattern = new RegExp(
    `^${route.replace(/\./g, '\\.').replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...request, params: { ...match.groups } };
}
