export { deriveNonce, type FakeSession } from './accounts';
export { FakeApi } from './fake-api';
export type { FakeNetwork } from './fake-network';
export type { FakeOffice, FakeStaff } from './fake-office';
export type { Fault } from './faults';
export { HttpError, type FakeRequest } from './http';
export type { PushRecord } from './record-schemas';
export type { RouteHandler } from './route';
export { convertToWire } from './wire-format';
