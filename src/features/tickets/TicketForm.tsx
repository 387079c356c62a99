import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ClockBanner } from '@/components/ClockBanner';
import { FormTextField, useSchemaForm } from '@/components/form';
import { goBack, useDiscardGuard } from '@/components/navigation';
import { PaymentMethodChips } from '@/components/PaymentMethodChips';
import { KindIcon, playHaptic, Screen } from '@/design-system';
import type { TicketType } from '@/domain/catalog';
import { createTicket, validateParty } from '@/domain/ticket';
import { useIssueBill } from '@/features/receipt';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { PartyCard } from './PartyCard';
import { IssueFooter, PartyTotalsCard } from './PartyTotals';
import { createDefaultValues, createTicketFormSchema, type TicketFormOutput } from './ticket-form';
import { VisitDateField } from './VisitDateField';

export function TicketForm({ ticketType }: { ticketType: TicketType }): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const today = useToday();
  const issueBill = useIssueBill();
  const { kind, needsVehicle } = ticketType;
  const { control, handleSubmit, setValue, resetField, formState } = useSchemaForm(
    createTicketFormSchema(needsVehicle, today),
    createDefaultValues(today),
  );
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const payment = useWatch({ control, name: 'payment' });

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
        <IssueFooter
          control={control}
          ticketType={ticketType}
          onIssue={() => void handleSubmit(issueTicket, () => playHaptic('error'))()}
        >
          <PaymentMethodChips
            value={payment}
            onChange={(method) => {
              setValue('payment', method);
              if (method === 'cash') resetField('paymentReference');
            }}
          />
        </IssueFooter>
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
      <PartyCard control={control} prices={ticketType} />
      <PartyTotalsCard control={control} ticketType={ticketType} />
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
