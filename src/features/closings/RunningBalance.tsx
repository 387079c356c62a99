import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Column, createStyles, Row, Text } from '@/design-system';
import { calculateExpectedCash, type CashCount } from '@/domain/closings';
import { useFormatter, useTranslation } from '@/i18n';

import { BalanceBadge } from './BalanceBadge';
import { cashCountSchema, type CashCountValues, parseOpeningCash } from './cash-count-form';

interface RunningBalanceProps {
  control: Control<CashCountValues, unknown, CashCount>;
  cashTotal: number;
}

/** Stays above the keyboard, so the clerk sees the difference while counting. */
export function RunningBalance({ control, cashTotal }: RunningBalanceProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoneyCompact } = useFormatter();
  const values = useWatch({ control });
  const openingCash = parseOpeningCash(values.openingCash ?? '') ?? 0;
  const cashCount = cashCountSchema.safeParse(values).data;
  const hasCounted = cashCount && (values.method === 'amount' || cashCount.countedCash > 0);
  return (
    <Row justify="space-between" gap="xs" wraps style={styles.card}>
      <Column gap="none" accessible>
        <Text preset="caption" color="muted">
          {t('closings.fields.expectedCash')}
        </Text>
        <Text preset="title" color="primary">
          {formatMoneyCompact(calculateExpectedCash({ openingCash, cashTotal }))}
        </Text>
      </Column>
      {hasCounted && (
        <Column gap="xs" align="flex-end" accessible>
          <Text preset="caption" color="muted">
            {t('closings.close.counted', { amount: formatMoneyCompact(cashCount.countedCash) })}
          </Text>
          <BalanceBadge figures={{ ...cashCount, cashTotal }} />
        </Column>
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
}));
