import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormAmountField,
  FormScreen,
  FormStepper,
  FormSwitchRow,
  FormTextField,
  useEntityForm,
} from '@/components/form';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Card, ListGroup, SectionHeader } from '@/design-system';
import { TICKET_KINDS, type TicketKind, type TicketType } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { useFormatter, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { FieldPair } from './FieldPair';
import { replacePrefill } from './form-values';
import { KindField } from './KindField';
import {
  createNewTicketTypeValues,
  createTicketTypeValues,
  type TicketTypeFormValues,
  ticketTypeSchema,
} from './ticket-type-form';

export function TicketTypeFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, starter } = useLocalSearchParams<{ id?: string; starter?: string }>();
  const { database } = useOffice();
  const ticketType = id ? database.ticketTypes.get(id) : undefined;
  if (id && !ticketType) return <NotFoundScreen title={t('priceList.tickets.editTitle')} />;
  const starterKind = TICKET_KINDS.find((kind) => kind === starter);
  return <TicketTypeForm ticketType={ticketType} starterKind={starterKind} />;
}

interface TicketTypeFormProps {
  ticketType: TicketType | undefined;
  starterKind: TicketKind | undefined;
}

function TicketTypeForm({ ticketType, starterKind }: TicketTypeFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useOffice();
  const isStarter = starterKind !== undefined;

  function createPrefill(kind: TicketKind): TicketTypeFormValues {
    if (ticketType) return { ...createTicketTypeValues(ticketType, formatter), kind };
    return createNewTicketTypeValues(kind, isStarter);
  }

  const { control, getValues, handleSubmit, reset, saveFields } = useEntityForm({
    repository: database.ticketTypes,
    entityId: ticketType?.id ?? null,
    schema: ticketTypeSchema,
    defaultValues: createPrefill(ticketType?.kind ?? starterKind ?? 'elephant_ride'),
    savedMessage: t('priceList.saved'),
  });
  const kind = useWatch({ control, name: 'kind' });

  function changeKind(nextKind: TicketKind): void {
    const values = replacePrefill(getValues(), createPrefill(kind), createPrefill(nextKind));
    reset(values, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(ticketType ? 'priceList.tickets.editTitle' : 'priceList.tickets.newTitle')}
      onSave={handleSubmit(saveFields)}
    >
      <KindField
        kinds={TICKET_KINDS}
        value={kind}
        getKindName={(option) => t(`common.ticketKinds.${option}`)}
        onChange={changeKind}
      />
      <FormTextField control={control} name="nameNe" label={t('priceList.form.nameNe')} />
      <FormTextField control={control} name="nameEn" label={t('priceList.form.nameEn')} />
      <SectionHeader
        title={t('priceList.tickets.pricePerPerson')}
        detail={t('priceList.tickets.freeHint', { amount: 0 })}
      />
      <FieldPair>
        <FormAmountField
          control={control}
          name="priceAdult"
          label={t('priceList.tickets.priceAdult')}
          autoFocus={isStarter}
        />
        <FormAmountField
          control={control}
          name="priceChild"
          label={t('priceList.tickets.priceChild')}
        />
      </FieldPair>
      <FieldPair>
        <FormAmountField
          control={control}
          name="priceForeigner"
          label={t('priceList.tickets.priceForeigner')}
        />
        <FormAmountField
          control={control}
          name="priceSaarc"
          label={t('priceList.tickets.priceSaarc')}
          isOptional
        />
      </FieldPair>
      <FormAmountField
        control={control}
        name="flatFee"
        label={t('priceList.tickets.flatFee')}
        hint={t('priceList.tickets.flatFeeHint')}
        isOptional
      />
      <Card>
        <FormStepper
          control={control}
          name="maxParty"
          label={t('priceList.tickets.maxParty')}
          caption={t('priceList.tickets.maxPartyHint')}
          min={1}
          max={LIMITS.partySize}
        />
      </Card>
      <ListGroup>
        <FormSwitchRow
          control={control}
          name="needsVehicle"
          title={t('priceList.tickets.needsVehicle')}
        />
        <FormSwitchRow
          control={control}
          name="active"
          title={t('priceList.form.active')}
          subtitle={t('priceList.form.activeHint')}
        />
      </ListGroup>
    </FormScreen>
  );
}
