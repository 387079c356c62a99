import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FieldPair,
  FormAmountField,
  FormScreen,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from '@/components/form';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Card, ListGroup, SectionHeader } from '@/design-system';
import { TICKET_KINDS } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { KindField } from './KindField';
import {
  createNewTicketTypeValues,
  createTicketTypeValues,
  ticketTypeSchema,
} from './ticket-type-form';
import { usePriceListForm } from './use-price-list-form';

export function TicketTypeFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode, changeKind, control, handleSubmit, saveFields } = usePriceListForm({
    repository: useOffice().database.ticketTypes,
    kinds: TICKET_KINDS,
    schema: ticketTypeSchema,
    createValues: createTicketTypeValues,
    createNewValues: createNewTicketTypeValues,
  });
  const kind = useWatch({ control, name: 'kind' });
  const title = t(`priceList.tickets.${mode === 'edit' ? 'editTitle' : 'newTitle'}`);
  if (mode === 'notFound') return <NotFoundScreen title={t('priceList.title')} />;

  return (
    <FormScreen title={title} onSave={handleSubmit(saveFields)}>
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
          autoFocus={mode === 'starter'}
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
