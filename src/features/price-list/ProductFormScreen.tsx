import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormAmountField,
  FormChipGroup,
  FormScreen,
  FormStepper,
  FormSwitchRow,
  FormTextField,
  useEntityForm,
} from '@/components/form';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Card, ListGroup } from '@/design-system';
import { type Product, PRODUCT_KINDS, type ProductKind, UNITS } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { useFormatter, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { FieldPair } from './FieldPair';
import { replacePrefill } from './form-values';
import { KindField } from './KindField';
import {
  createNewProductValues,
  createProductValues,
  type ProductFormValues,
  productSchema,
} from './product-form';

export function ProductFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, starter } = useLocalSearchParams<{ id?: string; starter?: string }>();
  const { database } = useOffice();
  const product = id ? database.products.get(id) : undefined;
  if (id && !product) return <NotFoundScreen title={t('priceList.products.editTitle')} />;
  const starterKind = PRODUCT_KINDS.find((kind) => kind === starter);
  return <ProductForm product={product} starterKind={starterKind} />;
}

interface ProductFormProps {
  product: Product | undefined;
  starterKind: ProductKind | undefined;
}

function ProductForm({ product, starterKind }: ProductFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { database } = useOffice();
  const isStarter = starterKind !== undefined;

  function createPrefill(kind: ProductKind): ProductFormValues {
    if (product) return { ...createProductValues(product, formatter), kind };
    return createNewProductValues(kind, isStarter);
  }

  const { control, getValues, handleSubmit, reset, saveFields } = useEntityForm({
    repository: database.products,
    entityId: product?.id ?? null,
    schema: productSchema,
    defaultValues: createPrefill(product?.kind ?? starterKind ?? 'grass'),
    savedMessage: t('priceList.saved'),
  });
  const [kind, unit] = useWatch({ control, name: ['kind', 'unit'] });

  function changeKind(nextKind: ProductKind): void {
    if (nextKind === kind) return;
    const nextPrefill = createPrefill(nextKind);
    const values = replacePrefill(getValues(), createPrefill(kind), nextPrefill);
    // Only grass shows `purjiValidDays`, and an invalid hidden value would block saving.
    reset({ ...values, purjiValidDays: nextPrefill.purjiValidDays }, { keepDefaultValues: true });
  }

  return (
    <FormScreen
      title={t(product ? 'priceList.products.editTitle' : 'priceList.products.newTitle')}
      onSave={handleSubmit(saveFields)}
    >
      <KindField
        kinds={PRODUCT_KINDS}
        value={kind}
        getKindName={(option) => t(`common.productKinds.${option}`)}
        onChange={changeKind}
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
          autoFocus={isStarter}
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
