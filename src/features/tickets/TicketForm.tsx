import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ClockBanner } from '@/components/ClockBanner';
import { FormTextField, useSchemaForm } from '@/components/form';
import { goBack, useDiscardGuard } from '@/components/navigation';
import { PaymentMethodChips } from '@/components/PaymentMethodChips';
import {
  Button,
  Field,
  KeyValueRow,
  KindIcon,
  playHaptic,
  Screen,
  TotalsCard,
} from '@/design-system';
import type { TicketType } from '@/domain/catalog';
import { calculateTicketTotal, createTicket, getPartySize, validateParty } from '@/domain/ticket';
import { useIssueBill } from '@/features/receipt';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { PartyCard } from './PartyCard';
import {
  createDefaultValues,
  createTicketFormSchema,
  parseTypedParty,
  type TicketFormOutput,
} from './ticket-form';
import { VisitDateField } from './VisitDateField';

export function TicketForm({ ticketType }: { ticketType: TicketType }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatName } = useFormatter();
  const today = useToday();
  const issueBill = useIssueBill();
  const { kind, maxParty, needsVehicle, flatFee } = ticketType;
  const { control, handleSubmit, setValue, resetField, formState } = useSchemaForm(
    createTicketFormSchema(needsVehicle, today),
    createDefaultValues(today),
  );
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const payment = useWatch({ control, name: 'payment' });
  const party = parseTypedParty(useWatch({ control, name: 'party' }));
  const partyError = validateParty(party, ticketType);
  const total = formatMoney(calculateTicketTotal(ticketType, party));

  function issueTicket(values: TicketFormOutput): void {
    if (validateParty(values.party, ticketType) !== null) return playHaptic('error');
    issueBill((context) => createTicket({ ...values, ticketType }, context), {
      onSaved: allowLeaving,
    });
  }

  return (
    <Screen
      title={formatName(ticketType)}
      onBack={goBack}
      actions={<KindIcon kind={kind} />}
      footer={
        <>
          {partyError && <Field error={t(`tickets.errors.${partyError}`, { maxParty })} />}
          <PaymentMethodChips
            value={payment}
            onChange={(method) => {
              setValue('payment', method);
              if (method === 'cash') resetField('paymentReference');
            }}
          />
          <Button
            label={t('tickets.issueAndPrint')}
            icon="printer-outline"
            trailingText={total}
            onPress={() => void handleSubmit(issueTicket, () => playHaptic('error'))()}
          />
        </>
      }
    >
      <ClockBanner />
      <FormTextField
        control={control}
        name="leadName"
        label={t('paper.ticket.leadName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {needsVehicle && (
        <FormTextField
          control={control}
          name="vehicleNo"
          label={t('paper.ticket.vehicleNo')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <VisitDateField control={control} today={today} />
      <PartyCard control={control} prices={ticketType} hasSaarcVisitors={party.saarc > 0} />
      <TotalsCard
        label={t('common.labels.total')}
        caption={t('tickets.partySize', { size: getPartySize(party), maxParty })}
        amount={total}
      >
        {flatFee ? (
          <KeyValueRow label={t(`paper.ticket.flatFees.${kind}`)} value={formatMoney(flatFee)} />
        ) : null}
      </TotalsCard>
      {payment === 'digital' && (
        <FormTextField
          control={control}
          name="paymentReference"
          label={t('sales.payment.reference')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Screen>
  );
}
