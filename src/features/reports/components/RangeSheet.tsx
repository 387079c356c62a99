import { type ReactElement, useState } from 'react';

import { Banner, Button, ListGroup, ListRow, Sheet } from '@/design-system';
import { type DateRange, getDayDifference } from '@/domain/business-date';
import { LIMITS } from '@/domain/limits';
import { findRangeError, isSingleDay, type ReportPeriod } from '@/domain/report-period';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/store/app-context';
import { useToday } from '@/store/time-hooks';

const RANGE_FIELDS = ['startDate', 'endDate'] as const;

interface RangeSheetProps {
  initialRange: DateRange;
  onSelect: (period: ReportPeriod) => void;
  onClose: () => void;
}

export function RangeSheet({ initialRange, onSelect, onClose }: RangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDualDate } = useFormatter();
  const { datePicker } = useServices();
  const today = useToday();
  const [range, setRange] = useState<DateRange>({
    startDate: initialRange.startDate,
    endDate: initialRange.endDate < today ? initialRange.endDate : today,
  });
  const error = findRangeError(range);
  const dayCount = getDayDifference(range.endDate, range.startDate) + 1;

  async function pickDate(field: keyof DateRange): Promise<void> {
    const date = await datePicker.pickDate({ date: range[field], maximumDate: today });
    if (date !== null) setRange((currentRange) => ({ ...currentRange, [field]: date }));
  }

  function submitRange(): void {
    onSelect({ kind: isSingleDay(range) ? 'day' : 'custom', ...range });
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('reports.range.title')}
      footer={
        <Button
          icon="chart-bar"
          label={t('reports.range.submit')}
          trailingText={error ? undefined : t('reports.range.dayCount', { count: dayCount })}
          disabled={error !== null}
          onPress={submitRange}
        />
      }
    >
      <ListGroup>
        {RANGE_FIELDS.map((field) => (
          <ListRow
            key={field}
            icon={field === 'startDate' ? 'calendar-today' : 'calendar-check-outline'}
            title={t(`reports.range.${field}`)}
            subtitle={formatDualDate(range[field]).replace(' · ', '\n')}
            onPress={() => void pickDate(field)}
          />
        ))}
      </ListGroup>
      {error && (
        <Banner
          tone="danger"
          message={t(`reports.range.${error}`, { maximum: LIMITS.reportDayCount })}
        />
      )}
    </Sheet>
  );
}
