import { type ReactElement, useDeferredValue, useState } from 'react';

import { goBack } from '@/components/navigation';
import { StandardStateView } from '@/components/StandardStateView';
import { ChipGroup, IconButton, Screen, SearchField, StateView } from '@/design-system';
import { parseBillNumber } from '@/domain/bill-number';
import { addDaysToDate } from '@/domain/business-date';
import { normalizeSearchText } from '@/domain/text';
import { useFormatter, useTranslation } from '@/i18n';
import { RETENTION_DAYS } from '@/local-db/prune';
import { useServices } from '@/store/app-context';
import { useToday } from '@/store/time-hooks';

import { BillList } from './BillList';
import { BILL_FILTERS, type BillFilter } from './listed-bills';
import { RECENT_PERIOD, usePeriodBills } from './use-period-bills';

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { datePicker } = useServices();
  const today = useToday();
  const [chosenPeriod, setChosenPeriod] = useState(today);
  const [filter, setFilter] = useState<BillFilter>('all');
  const [queryText, setQueryText] = useState('');
  const query = normalizeSearchText(useDeferredValue(queryText));

  // A whole bill number names its own day.
  const period = parseBillNumber(query.toUpperCase())?.businessDate ?? chosenPeriod;
  const isRecent = period === RECENT_PERIOD;
  const { listedBills, paging } = usePeriodBills(period, filter, query);

  async function pickDay(): Promise<void> {
    const date = await datePicker.pickDate({ date: isRecent ? today : period, maximumDate: today });
    if (date !== null) setChosenPeriod(date);
  }

  const recentLabel = t('bills.recent', { dayCount: RETENTION_DAYS });
  const periodOptions = [
    { value: today, label: t('common.days.today') },
    { value: addDaysToDate(today, -1), label: t('common.days.yesterday') },
    { value: RECENT_PERIOD, label: recentLabel },
  ];
  const hasFinalCount = paging.state === 'complete' && listedBills.length > 0;
  const subtitleParts = [
    isRecent ? recentLabel : formatDate(period),
    hasFinalCount && t('common.counts.bills', { count: listedBills.length }),
  ];
  const showRecentAction =
    period === chosenPeriod && !isRecent
      ? {
          label: t('bills.showRecent', { dayCount: RETENTION_DAYS }),
          onPress: () => setChosenPeriod(RECENT_PERIOD),
        }
      : undefined;

  const header = (
    <>
      <ChipGroup
        label={t('bills.day')}
        value={period}
        onChange={setChosenPeriod}
        options={periodOptions}
      />
      <ChipGroup
        label={t('bills.filter')}
        layout="scroll"
        value={filter}
        onChange={setFilter}
        options={BILL_FILTERS.map((value) => ({ value, label: t(`bills.filters.${value}`) }))}
      />
    </>
  );

  const emptyState =
    query === '' ? (
      <StateView
        icon={filter === 'all' ? 'receipt-text-outline' : 'receipt-text-check-outline'}
        title={t(`bills.empty.${filter}`)}
        message={filter === 'all' ? t('bills.empty.message') : undefined}
        action={showRecentAction}
      />
    ) : (
      <StandardStateView
        state="noResults"
        message={t('bills.noResults')}
        action={showRecentAction}
      />
    );

  return (
    <Screen
      title={t('bills.title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onBack={goBack}
      actions={
        <IconButton
          icon="calendar-month"
          variant={periodOptions.some(({ value }) => value === period) ? 'card' : 'primary'}
          label={t('bills.pickDay')}
          onPress={() => void pickDay()}
        />
      }
      body="list"
    >
      <SearchField label={t('bills.search')} value={queryText} onChangeText={setQueryText} />
      <BillList
        listedBills={listedBills}
        paging={paging}
        hasDayTitles={isRecent}
        header={header}
        scrollResetKey={`${period}/${filter}/${query}`}
        emptyState={emptyState}
      />
    </Screen>
  );
}
