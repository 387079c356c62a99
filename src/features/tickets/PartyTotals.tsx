/** The parts of the ticket form that follow the party, so that a stepper tap renders only these. */
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, Field, KeyValueRow, TotalsCard } from '@/design-system';
import type { Party } from '@/domain/bills';
import type { TicketType } from '@/domain/catalog';
import { calculateTicketTotal, getPartySize, validateParty } from '@/domain/ticket';
import { useFormatter, useTranslation } from '@/i18n';

import { parseTypedParty, type TicketFormControl } from './ticket-form';

interface PartyProps {
  control: TicketFormControl;
  ticketType: TicketType;
}

function useParty(control: TicketFormControl): Party {
  return parseTypedParty(useWatch({ control, name: 'party' }));
}

export function PartyTotalsCard({ control, ticketType }: PartyProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const party = useParty(control);
  const { kind, maxParty, flatFee } = ticketType;
  return (
    <TotalsCard
      label={t('common.labels.total')}
      caption={t('tickets.partySize', { size: getPartySize(party), maxParty })}
      amount={formatMoney(calculateTicketTotal(ticketType, party))}
    >
      {flatFee ? (
        <KeyValueRow label={t(`paper.ticket.flatFees.${kind}`)} value={formatMoney(flatFee)} />
      ) : null}
    </TotalsCard>
  );
}

export function IssueFooter({
  control,
  ticketType,
  onIssue,
  children,
}: PartyProps & { onIssue: () => void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const party = useParty(control);
  const partyError = validateParty(party, ticketType);
  const { maxParty } = ticketType;
  return (
    <>
      {partyError && <Field error={t(`tickets.errors.${partyError}`, { maxParty })} />}
      {children}
      <Button
        label={t('tickets.issueAndPrint')}
        icon="printer-outline"
        trailingText={formatMoney(calculateTicketTotal(ticketType, party))}
        onPress={onIssue}
      />
    </>
  );
}
