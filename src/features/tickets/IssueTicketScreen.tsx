import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { goBack } from '@/components/navigation';
import { Screen, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { TicketForm } from './TicketForm';

export function IssueTicketScreen(): ReactElement {
  const { t } = useTranslation();
  const { typeId } = useLocalSearchParams<{ typeId: string }>();
  const ticketType = useDatabaseQuery(
    ['ticketType'],
    useCallback((database: LocalDatabase) => database.ticketTypes.get(typeId), [typeId]),
  );

  if (ticketType?.active) return <TicketForm key={ticketType.id} ticketType={ticketType} />;
  return (
    <Screen onBack={goBack}>
      <StateView
        icon="ticket-outline"
        tone="neutral"
        title={t('tickets.notOnSale.title')}
        message={t('tickets.notOnSale.message')}
      />
    </Screen>
  );
}
