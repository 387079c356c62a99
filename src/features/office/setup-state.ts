import type { LocalDatabase } from '@/local-db/local-database';

interface SetupState {
  hasPrices: boolean;
  hasStaff: boolean;
  isDismissed: boolean;
}

export function querySetupState(database: LocalDatabase): SetupState {
  return {
    hasPrices: database.products.list().length + database.ticketTypes.list().length > 0,
    hasStaff: database.staff.list().length > 1,
    isDismissed: database.metadata.get('isSetupDismissed') ?? false,
  };
}
