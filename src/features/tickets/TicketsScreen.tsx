import type { ReactElement } from 'react';

import { ClockBanner } from '@/components/ClockBanner';
import { EmptyPriceListView } from '@/components/EmptyPriceListView';
import { LastBillRow } from '@/components/LastBillRow';
import { OfficeHeader } from '@/components/OfficeHeader';
import { TabScreen } from '@/components/TabScreen';
import { TakingsSummary } from '@/components/TakingsSummary';
import { Row, SectionHeader, Spacer } from '@/design-system';
import type { TicketType } from '@/domain/catalog';
import { listActiveEntries } from '@/domain/catalog-order';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { TicketTypeTile } from './TicketTypeTile';

function queryActiveTicketTypes(database: LocalDatabase): TicketType[] {
  return listActiveEntries(database.ticketTypes.list());
}

export function TicketsScreen(): ReactElement {
  const { t } = useTranslation();
  const ticketTypes = useDatabaseQuery(['ticketType'], queryActiveTicketTypes);
  return (
    <TabScreen
      header={
        <OfficeHeader>
          <TakingsSummary isTicketsOnly />
        </OfficeHeader>
      }
    >
      <ClockBanner />
      <LastBillRow />
      {ticketTypes.length === 0 ? (
        <EmptyPriceListView area="tickets" icon="ticket-confirmation-outline" />
      ) : (
        <>
          <Spacer />
          <SectionHeader title={t('tickets.chooseType')} />
          <Row wraps gap="sm" align="stretch">
            {ticketTypes.map((ticketType) => (
              <TicketTypeTile key={ticketType.id} ticketType={ticketType} />
            ))}
          </Row>
        </>
      )}
    </TabScreen>
  );
}
