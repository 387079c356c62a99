import type { ReactElement } from 'react';

import { ChipGroup } from '@/design-system';
import { PERIOD_KINDS } from '@/domain/report-period';
import { useTranslation } from '@/i18n';

import type { PeriodSelection } from '../hooks/use-period-selection';

export function PeriodChips({ selection }: { selection: PeriodSelection }): ReactElement {
  const { t } = useTranslation();
  const { period, isToday, getCurrentPeriod, selectPeriod } = selection;
  const isEarlierDay = period.kind === 'day' && !isToday;
  return (
    <ChipGroup
      label={t('reports.period')}
      options={PERIOD_KINDS.map((kind) => ({
        value: kind,
        label: t(kind === 'day' && !isEarlierDay ? 'common.days.today' : `reports.periods.${kind}`),
        disabled: getCurrentPeriod(kind) === null,
      }))}
      value={period.kind === 'custom' ? null : period.kind}
      onChange={(kind) => selectPeriod(getCurrentPeriod(kind))}
    />
  );
}
