import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { CalendarTable } from '@/domain/bikram-sambat';
import { hasPermission } from '@/domain/staff';
import type { LocalDatabase } from '@/local-db/local-database';
import { useApp } from '@/store/app-context';
import { answerConfirmation } from '@/store/confirmation.store';
import { useDatabaseQuery } from '@/store/database-hooks';
import { OfficeContext } from '@/store/office-context';
import type { Session } from '@/store/session.store';
import { dismissAllToasts } from '@/store/toast.store';

import { createOfficeContainer } from './create-office-container';
import { LocaleProvider } from './LocaleProvider';

interface OfficeProviderProps {
  session: Session;
  children: ReactNode;
}

/** Runs one sign-in's sync and printing. Give it `key={session.id}`. */
export function OfficeProvider({ session, children }: OfficeProviderProps): ReactElement {
  const app = useApp();
  const [container] = useState(() => createOfficeContainer(app, session));
  const [queryClient] = useState(createQueryClient);
  const office = useMemo(() => ({ ...container, session }), [container, session]);
  const { syncEngine, printQueue } = container;
  const canSell = hasPermission(session.staff.role, 'sell');

  useEffect(() => {
    syncEngine.start();
    const subscription = AppState.addEventListener('change', (state) =>
      syncEngine.setForeground(state === 'active'),
    );
    return () => {
      subscription.remove();
      syncEngine.stop();
      queryClient.clear();
      dismissAllToasts();
      answerConfirmation(false);
    };
  }, [syncEngine, queryClient]);

  useEffect(() => {
    if (canSell) void printQueue.preload();
  }, [canSell, printQueue]);

  return (
    <OfficeContext value={office}>
      <QueryClientProvider client={queryClient}>
        <OfficeLocaleProvider>{children}</OfficeLocaleProvider>
      </QueryClientProvider>
    </OfficeContext>
  );
}

/** A request fails at once without a network, so that its screen can say so and offer a retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

function queryCalendarTable(database: LocalDatabase): CalendarTable {
  return database.getCalendarTable();
}

function OfficeLocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const calendarTable = useDatabaseQuery(['metadata'], queryCalendarTable);
  return <LocaleProvider calendarTable={calendarTable}>{children}</LocaleProvider>;
}
