import { type ReactElement, useCallback, useDeferredValue } from 'react';

import { Column, Row, Text, useIsShortScreen } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { queryTakings } from '@/store/home-queries';
import { useOffice, usePermission } from '@/store/office-context';
import { useToday } from '@/store/time-hooks';

/** Today's unvoided bills: a clerk's own, or the whole office's for an admin. */
export function TakingsSummary({
  isTicketsOnly = false,
}: {
  isTicketsOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyCompact } = useFormatter();
  const { uid } = useOffice().session.staff;
  const clerkUid = usePermission('manageOffice') ? null : uid;
  // The first query reads the whole day, so it waits until the form is on screen.
  const today = useDeferredValue<string | null>(useToday(), null);

  const takings = useDatabaseQuery(
    ['bills', 'voids'],
    useCallback(
      (database: LocalDatabase) =>
        today === null ? null : queryTakings(database, today, { clerkUid, isTicketsOnly }),
      [today, clerkUid, isTicketsOnly],
    ),
  );

  const isShortScreen = useIsShortScreen();
  const Stack = isShortScreen ? Column : Row;
  return (
    <Stack
      accessible
      testID="takings"
      gap={isShortScreen ? 'none' : 'sm'}
      align={isShortScreen ? 'stretch' : 'baseline'}
    >
      <Text preset={isShortScreen ? 'title' : 'headline'} color="onHeader" shrinksToFit>
        {takings ? formatMoneyCompact(takings.totalPaisa) : '…'}
      </Text>
      <Text preset="caption" color="onHeaderMuted" style={{ flexShrink: 1 }}>
        {takings &&
          t(isTicketsOnly ? 'tickets.takings' : 'sales.takings', { count: takings.billCount })}
      </Text>
    </Stack>
  );
}
