import { Fragment, type ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormAmountField, FormChipGroup, FormStepper } from '@/components/form';
import { Card, Divider } from '@/design-system';
import { calculateBanknoteTotal, type CashCount, DENOMINATIONS } from '@/domain/closings';
import { LIMITS } from '@/domain/limits';
import { PAISA_PER_RUPEE } from '@/domain/money';
import { useFormatter, useTranslation } from '@/i18n';

import { type CashCountValues, parseNoteCount } from './cash-count-form';

interface CountedCashFieldsProps {
  control: Control<CashCountValues, unknown, CashCount>;
}

function BanknoteFields({ control }: CountedCashFieldsProps): ReactElement {
  const { formatMoneyCompact } = useFormatter();
  const noteCounts = useWatch({ control, name: 'noteCounts' });
  return (
    <Card>
      {DENOMINATIONS.map((denomination, index) => {
        const count = parseNoteCount(noteCounts[index] ?? '');
        const subtotal = calculateBanknoteTotal([{ denomination, count }]);
        return (
          <Fragment key={denomination}>
            {index > 0 && <Divider />}
            <FormStepper
              control={control}
              name={`noteCounts.${index}`}
              label={formatMoneyCompact(denomination * PAISA_PER_RUPEE)}
              caption={count > 0 ? `= ${formatMoneyCompact(subtotal)}` : undefined}
              max={LIMITS.banknoteCount}
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

export function CountedCashFields({ control }: CountedCashFieldsProps): ReactElement {
  const { t } = useTranslation();
  const method = useWatch({ control, name: 'method' });
  return (
    <>
      <FormChipGroup
        control={control}
        name="method"
        label={t('closings.close.method')}
        isLabelHidden
        options={[
          { value: 'amount', label: t('closings.close.typeAmount') },
          { value: 'banknotes', label: t('closings.close.countNotes') },
        ]}
      />
      {method === 'amount' ? (
        <FormAmountField
          control={control}
          name="countedCash"
          label={t('closings.fields.countedCash')}
        />
      ) : (
        <BanknoteFields control={control} />
      )}
    </>
  );
}
