import { createContext, useContext } from 'react';

import { hasPermission, type Permission } from '@/domain/staff';
import type { LocalDatabase } from '@/local-db/local-database';
import type { PrintQueue } from '@/printing';
import type { ApiClient } from '@/services/api/api-client';
import type { Printer } from '@/services/printer';
import type { Services } from '@/services/services';
import type { SyncEngine } from '@/sync/sync-engine';

import type { Session } from './session.store';

/** What lives as long as one sign-in. */
export interface OfficeContainer {
  services: Services;
  session: Omit<Session, 'token'>;
  database: LocalDatabase;
  api: ApiClient;
  syncEngine: SyncEngine;
  printQueue: PrintQueue;
  getPrinter: () => Printer;
}

export const OfficeContext = createContext<OfficeContainer | null>(null);

export function useOffice(): OfficeContainer {
  const office = useContext(OfficeContext);
  if (office === null) throw new Error('useOffice requires an OfficeContext provider');
  return office;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useOffice().session.staff.role, permission);
}
