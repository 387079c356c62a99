import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useValidationText } from '@/components/form';
import { Chip, ChipGroup, Field } from '@/design-system';
import { addDaysToDate } from '@/domain/business-date';
import { LIMITS } from '@/domain/limits';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/store/app-context';

import type { TicketFormControl } from './ticket-form';

interface VisitDateFieldProps {
  control: TicketFormControl;
  today: string;
}

export function VisitDateField({ control, today }: VisitDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDualDate, formatWeekday } = useFormatter();
  const { datePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'visitDate' });
  const visitDate = field.value;
  const tomorrow = addDaysToDate(today, 1);

  async function pickVisitDate(): Promise<void> {
    const pickedDate = await datePicker.pickDate({
      date: visitDate < today ? today : visitDate,
      minimumDate: today,
      maximumDate: addDaysToDate(today, LIMITS.visitDaysAhead),
    });
    if (pickedDate !== null) field.onChange(pickedDate);
  }

  return (
    <Field
      hint={
        visitDate === today
          ? undefined
          : `${formatWeekday(visitDate)}, ${formatDualDate(visitDate)}`
      }
      error={useValidationText(fieldState.error?.message)}
    >
      <ChipGroup
        label={t('tickets.visitDate')}
        value={visitDate}
        onChange={field.onChange}
        options={[
          { value: today, label: t('common.days.today') },
          { value: tomorrow, label: t('common.days.tomorrow') },
        ]}
      >
        <Chip
          isIconOnly
          icon="calendar-month-outline"
          label={t('tickets.pickDate')}
          isSelected={visitDate !== today && visitDate !== tomorrow}
          onPress={() => void pickVisitDate()}
        />
      </ChipGroup>
    </Field>
  );
}
