import { useState } from 'react';

import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  type PeriodKind,
  type ReportPeriod,
} from '@/domain/report-period';
import { useOffice } from '@/store/office-context';
import { useToday } from '@/store/time-hooks';

export interface PeriodSelection {
  period: ReportPeriod;
  previousPeriod: ReportPeriod | null;
  nextPeriod: ReportPeriod | null;
  isToday: boolean;
  /** Returns the period of `kind` that holds today, or null past the calendar table's end. */
  getCurrentPeriod: (kind: PeriodKind) => ReportPeriod | null;
  selectPeriod: (period: ReportPeriod | null) => void;
}

/** Starts on today, which follows the date at midnight until another period is selected. */
export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const table = useOffice().database.getCalendarTable();
  const [selectedPeriod, selectPeriod] = useState<ReportPeriod | null>(null);
  const period = selectedPeriod ?? { kind: 'day', startDate: today, endDate: today };
  return {
    period,
    previousPeriod: getPreviousPeriod(period, table),
    nextPeriod: getNextPeriod(period, today, table),
    isToday: period.kind === 'day' && period.startDate === today,
    getCurrentPeriod: (kind) => getPeriod(kind, today, table),
    selectPeriod,
  };
}
