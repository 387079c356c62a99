import type { ReactElement } from 'react';

import { useValidationText } from '@/components/form';
import { PaymentMethodChips } from '@/components/PaymentMethodChips';
import { Chip, Column, Row, Text, TextField, useTheme } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';

import { resolvePayment } from './resolve-draft';
import { useSaleDraft } from './sale-draft.store';
import { useResolvedSale } from './use-resolved-sale';

/** The reference of a digital payment, or the cash received and its change. */
function PaymentDetailField(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const draft = useSaleDraft((state) => state);
  const { changeDuePaisa, errorMessage } = resolvePayment(draft, useResolvedSale().totalPaisa);
  const errorText = useValidationText(errorMessage);

  if (draft.payment === 'digital') {
    return (
      <TextField
        key="reference"
        label={t('sales.payment.reference')}
        placeholder={t('common.labels.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={draft.referenceText}
        onChangeText={(referenceText) => draft.updateDraft({ referenceText })}
        error={errorText}
      />
    );
  }
  return (
    <TextField
      key="cash"
      autoFocus
      label={t('sales.payment.cashReceived')}
      prefix={t('common.currency')}
      inputMode="decimal"
      value={draft.cashReceivedText ?? ''}
      onChangeText={(cashReceivedText) => draft.updateDraft({ cashReceivedText })}
      error={draft.showsAllErrors ? errorText : undefined}
      trailing={changeDuePaisa !== null && <ChangeDue amount={formatMoney(changeDuePaisa)} />}
    />
  );
}

function ChangeDue({ amount }: { amount: string }): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <Column
      accessible
      aria-live="polite"
      gap="none"
      align="flex-end"
      style={{ maxWidth: '55%', paddingRight: spacing.lg }}
    >
      <Text preset="caption" color="muted">
        {t('receipt.changeDue')}
      </Text>
      <Text preset="subtitle" color="primary" shrinksToFit>
        {amount}
      </Text>
    </Column>
  );
}

export function PaymentSection(): ReactElement {
  const { t } = useTranslation();
  const payment = useSaleDraft((draft) => draft.payment);
  const isChangeOpen = useSaleDraft((draft) => draft.cashReceivedText !== null);
  const updateDraft = useSaleDraft((draft) => draft.updateDraft);
  return (
    <>
      <Row gap="sm" align="stretch">
        <Column fills>
          <PaymentMethodChips
            value={payment}
            onChange={(method) => updateDraft({ payment: method })}
          />
        </Column>
        <Chip
          isIconOnly
          icon={isChangeOpen && payment === 'cash' ? 'close' : 'calculator'}
          label={t(isChangeOpen ? 'sales.payment.hideChange' : 'sales.payment.showChange')}
          disabled={payment !== 'cash'}
          onPress={() => updateDraft({ cashReceivedText: isChangeOpen ? null : '' })}
          style={{ paddingHorizontal: 0 }}
        />
      </Row>
      {(payment === 'digital' || isChangeOpen) && <PaymentDetailField />}
    </>
  );
}
