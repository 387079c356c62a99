import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FieldPair,
  FormAmountField,
  FormChipGroup,
  FormScreen,
  FormStepper,
  FormSwitchRow,
  FormTextField,
} from '@/components/form';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Card, ListGroup } from '@/design-system';
import { PRODUCT_KINDS, type ProductKind, UNITS } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { KindField } from './KindField';
import { createNewProductValues, createProductValues, productSchema } from './product-form';
import { usePriceListForm } from './use-price-list-form';

export function ProductFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { mode, changeKind, control, handleSubmit, resetField, saveFields } = usePriceListForm({
    repository: useOffice().database.products,
    kinds: PRODUCT_KINDS,
    schema: productSchema,
    createValues: createProductValues,
    createNewValues: createNewProductValues,
  });
  const [kind, unit] = useWatch({ control, name: ['kind', 'unit'] });
  const title = t(`priceList.products.${mode === 'edit' ? 'editTitle' : 'newTitle'}`);
  if (mode === 'notFound') return <NotFoundScreen title={t('priceList.title')} />;

  function changeProductKind(nextKind: ProductKind): void {
    // Only grass shows `purjiValidDays`, and an invalid hidden value would block saving.
    if (nextKind !== 'grass') resetField('purjiValidDays');
    changeKind(nextKind);
  }

  return (
    <FormScreen title={title} onSave={handleSubmit(saveFields)}>
      <KindField
        kinds={PRODUCT_KINDS}
        value={kind}
        getKindName={(option) => t(`common.productKinds.${option}`)}
        onChange={changeProductKind}
      />
      <FormTextField control={control} name="nameNe" label={t('priceList.form.nameNe')} />
      <FormTextField control={control} name="nameEn" label={t('priceList.form.nameEn')} />
      <FormChipGroup
        control={control}
        name="unit"
        label={t('priceList.products.unit')}
        options={UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
      />
      <FieldPair>
        <FormAmountField
          control={control}
          name="unitPrice"
          label={t('priceList.products.price', { unit: t(`common.units.${unit}`) })}
          autoFocus={mode === 'starter'}
        />
        <FormAmountField
          control={control}
          name="memberPrice"
          label={t('priceList.products.memberPrice')}
          isOptional
        />
      </FieldPair>
      {kind === 'grass' && (
        <Card>
          <FormStepper
            control={control}
            name="purjiValidDays"
            label={t('priceList.products.purjiDays')}
            caption={t('priceList.products.purjiDaysHint')}
            min={1}
            max={LIMITS.purjiValidDays}
          />
        </Card>
      )}
      <ListGroup>
        {unit === 'cft' && (
          <FormSwitchRow
            control={control}
            name="requiresChhapan"
            title={t('priceList.products.requiresChhapan')}
            subtitle={t('priceList.products.requiresChhapanHint')}
          />
        )}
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
