import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, createStyles, HeroCard, IconButton, Row, Text } from '@/design-system';
import { PAYMENT_METHODS } from '@/domain/bills';
import type { Amounts, Takings } from '@/domain/report';
import { useFormatter, useTranslation } from '@/i18n';

import type { PeriodSelection } from '../hooks/use-period-selection';

const SPLIT_BAR_HEIGHT = 8;

function PaymentSplit({ amounts }: { amounts: Amounts }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatAmountCompact } = useFormatter();
  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        {PAYMENT_METHODS.filter((method) => amounts[method] > 0).map((method) => (
          <View
            key={method}
            style={[styles.segment, styles[method], { flexGrow: amounts[method] }]}
          />
        ))}
      </Row>
      <Row justify="space-between" gap="xs" wraps>
        {PAYMENT_METHODS.map((method) => (
          <Row key={method} gap="xs" accessible>
            <View style={[styles.segment, styles[method]]} />
            <Text color="onHeaderMuted">{t(`common.payment.${method}`)}</Text>
            <Text preset="bodyStrong" color="onHeader" testID={`report-${method}`}>
              {formatAmountCompact(amounts[method])}
            </Text>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

interface TakingsCardProps {
  periodLabel: string;
  selection: PeriodSelection;
  /** Undefined leaves only the period and its arrows. */
  takings: Takings | undefined;
}

export function TakingsCard({ periodLabel, selection, takings }: TakingsCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { period, previousPeriod, nextPeriod, selectPeriod } = selection;
  return (
    <HeroCard>
      <Row gap="xs" style={takings ? styles.periodRow : styles.lonePeriodRow}>
        <Column fills gap="none" accessible>
          <Text preset="bodyStrong" color="onHeader">
            {periodLabel}
          </Text>
          {takings && (
            <Text preset="caption" color="onHeaderMuted">
              {t('common.counts.bills', { count: takings.billCount })}
            </Text>
          )}
        </Column>
        {period.kind !== 'custom' && (
          <>
            <IconButton
              icon="chevron-left"
              variant="header"
              label={t('reports.previousPeriod')}
              disabled={previousPeriod === null}
              onPress={() => selectPeriod(previousPeriod)}
            />
            <IconButton
              icon="chevron-right"
              variant="header"
              label={t('reports.nextPeriod')}
              disabled={nextPeriod === null}
              onPress={() => selectPeriod(nextPeriod)}
            />
          </>
        )}
      </Row>
      {takings && (
        <Text preset="display" color="onHeader" shrinksToFit testID="report-total">
          {formatMoney(takings.total)}
        </Text>
      )}
      {takings !== undefined && takings.total > 0 && <PaymentSplit amounts={takings} />}
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  periodRow: { marginTop: -spacing.xs },
  lonePeriodRow: { marginVertical: -spacing.xs },
  segment: { width: SPLIT_BAR_HEIGHT, height: SPLIT_BAR_HEIGHT, borderRadius: radii.pill },
  cash: { backgroundColor: colors.chartCash },
  digital: { backgroundColor: colors.chartDigital },
}));
