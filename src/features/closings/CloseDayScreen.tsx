import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ClockBanner } from '@/components/ClockBanner';
import { FormAmountField, removeGrouping, useSchemaForm } from '@/components/form';
import { goBack, useDiscardGuard } from '@/components/navigation';
import { Button, Screen, StateView } from '@/design-system';
import type { ClosingSummary } from '@/domain/closings';
import { useFormatter, useTranslation } from '@/i18n';
import { useOffice } from '@/store/office-context';

import { BillSummaryCard, LateVoidBanner } from './BillSummary';
import { cashCountSchema, createCashCountValues } from './cash-count-form';
import { CountedCashFields } from './CountedCashFields';
import { RunningBalance } from './RunningBalance';
import { TakingsCard } from './TakingsCard';
import { useCloseDay } from './use-close-day';
import { useLocalClosings, useOpenSummary } from './use-closings';

function CloseDayForm({ summary }: { summary: ClosingSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatAmountCompact } = useFormatter();
  const { staff, deviceShort } = useOffice().session;
  const previousClosing = useLocalClosings().find(
    (closing) => closing.clerkUid === staff.uid && closing.deviceShort === deviceShort,
  );
  const { control, formState, handleSubmit } = useSchemaForm(
    cashCountSchema,
    createCashCountValues(removeGrouping(formatAmountCompact(previousClosing?.openingCash ?? 0))),
  );
  const closeDay = useCloseDay(useDiscardGuard(formState.isDirty));

  return (
    <Screen
      title={t('closings.close.title')}
      subtitle={staff.name}
      onBack={goBack}
      footer={
        <>
          <RunningBalance control={control} cashTotal={summary.cashTotal} />
          <Button
            icon="cash-check"
            label={t('closings.close.title')}
            onPress={() => void handleSubmit(closeDay)()}
          />
        </>
      }
    >
      <ClockBanner />
      <TakingsCard summary={summary} />
      <FormAmountField
        control={control}
        name="openingCash"
        label={t('closings.fields.openingCash')}
      />
      <CountedCashFields control={control} />
      <LateVoidBanner summary={summary} />
      <BillSummaryCard summary={summary} />
    </Screen>
  );
}

export function CloseDayScreen(): ReactElement {
  const { t } = useTranslation();
  const summary = useOpenSummary();
  // A saved closing empties the summary while the form is still leaving the screen.
  const [initialSummary] = useState(summary);
  if (summary.firstBillNo !== null) return <CloseDayForm summary={summary} />;
  if (initialSummary.firstBillNo !== null) return <CloseDayForm summary={initialSummary} />;
  return (
    <Screen title={t('closings.close.title')} onBack={goBack}>
      <StateView
        icon="cash-check"
        title={t('closings.close.empty.title')}
        message={t('closings.close.empty.message')}
        action={{
          label: t('closings.close.empty.action'),
          onPress: () => router.dismissTo('/closings'),
        }}
      />
    </Screen>
  );
}
