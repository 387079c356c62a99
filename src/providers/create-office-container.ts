import { attemptWrite } from '@/local-db/json-store';
import { PrintQueue } from '@/printing';
import { createPrinterSelector } from '@/printing/printers/printer-selector';
import { createApiClient } from '@/services/api/api-client';
import type { AppContainer } from '@/store/app-context';
import { getBillPaperContext } from '@/store/bill-paper-context';
import type { OfficeContainer } from '@/store/office-context';
import type { Session } from '@/store/session.store';
import { SyncEngine } from '@/sync/sync-engine';

/** Builds the layers of one sign-in. Nothing runs until the sync engine is started. */
export function createOfficeContainer(
  { services, databases, sessionStore, settingsStore }: AppContainer,
  initialSession: Session,
): Omit<OfficeContainer, 'session'> {
  const database = databases.open(initialSession.officeId);
  // Repairs unreadable values. Without them, the next sign-in would register a new installation.
  attemptWrite(() => {
    database.metadata.set('installationId', initialSession.installationId);
    database.metadata.set('deviceShort', initialSession.deviceShort);
  });

  /** Returns null once this sign-in has ended, so that its late replies change nothing. */
  function getActiveSession(): Session | null {
    const { session } = sessionStore.getState();
    return session?.id === initialSession.id ? session : null;
  }

  const getToken = (): string => getActiveSession()?.token ?? '';

  const api = createApiClient({
    apiUrl: services.config.apiUrl,
    httpAdapter: services.network.httpAdapter,
    getToken,
    onRefusal({ failure }) {
      if (getActiveSession() === null) return;
      const reason = failure === 'staff_deactivated' ? 'deactivated' : 'expired';
      void sessionStore.getState().endSession(reason);
    },
  });

  const syncEngine = new SyncEngine({
    api,
    apiUrl: services.config.apiUrl,
    network: services.network,
    clock: services.clock,
    database,
    officeId: initialSession.officeId,
    installationId: initialSession.installationId,
    getToken,
    getRole: () => (getActiveSession() ?? initialSession).staff.role,
    async onSessionUpdate(update) {
      const session = getActiveSession();
      if (session === null) return;
      const { role = session.staff.role, deviceShort = session.deviceShort, renewedToken } = update;
      if (!renewedToken && role === session.staff.role && deviceShort === session.deviceShort)
        return;
      await sessionStore.getState().saveSession({
        ...session,
        token: renewedToken ?? session.token,
        deviceShort,
        staff: { ...session.staff, role },
      });
    },
  });

  const getSettings = (): ReturnType<typeof settingsStore.getState> => settingsStore.getState();
  const { getPrinter } = createPrinterSelector({
    bluetooth: services.bluetooth,
    sunmi: services.sunmi,
    getSettings,
    createTestJob: () => printQueue.createTestJob(),
  });
  const printQueue: PrintQueue = new PrintQueue({
    getPrinter,
    getSettings,
    getBill: (billId) => database.bills.get(billId),
    getBillContext: (bill) => getBillPaperContext(database, bill),
    savePrintProgress: (billId, progress) => database.bills.savePrintProgress(billId, progress),
    flushStorage: () => database.flush(),
    loadRasterizerResources: () => services.loadRasterizerResources(),
  });

  return { services, database, api, syncEngine, printQueue, getPrinter };
}
