import { type ReactElement, useState } from 'react';

import { createPrompt, type PromptRequest } from '@/services/device/prompt';
import type { DatePicker, DatePickerOptions } from '@/services/services';

import { DialogRow, SystemDialog } from '../../SystemDialog';

const datePrompt = createPrompt<DatePickerOptions, string>();

export const previewDatePicker: DatePicker = { pickDate: datePrompt.open };

function DateDialog({ options, resolve }: PromptRequest<DatePickerOptions, string>): ReactElement {
  const [date, setDate] = useState(options.date);
  const [isValid, setIsValid] = useState(true);
  return (
    <SystemDialog title="Select date" onDismiss={() => resolve(null)}>
      <input
        type="date"
        aria-label="Date"
        required
        value={date}
        min={options.minimumDate}
        max={options.maximumDate}
        onChange={({ target }) => {
          setDate(target.value);
          setIsValid(target.validity.valid);
        }}
        style={{ margin: '0 16px 16px', padding: 12, fontSize: 17 }}
      />
      <DialogRow label="OK" disabled={!isValid} onPress={() => resolve(date)} />
    </SystemDialog>
  );
}

export function PreviewDatePickerHost(): ReactElement | null {
  const request = datePrompt.useRequest();
  return request && <DateDialog {...request} />;
}
