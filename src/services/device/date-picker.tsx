import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';

import type { DatePicker, DatePickerOptions } from '../services';
import { createPrompt } from './prompt';

interface PickerProps {
  mode: 'date';
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, date: Date) => void;
  onDismiss: () => void;
}

/** The picker works in the phone's zone, so dates are converted as local calendar days. */
function getPickerProps(
  { date, minimumDate, maximumDate }: DatePickerOptions,
  resolve: (date: string | null) => void,
): PickerProps {
  return {
    mode: 'date',
    value: parseISO(date),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event, pickedDate) => resolve(lightFormat(pickedDate, 'yyyy-MM-dd')),
    onDismiss: () => resolve(null),
  };
}

function pickAndroidDate(options: DatePickerOptions): Promise<string | null> {
  return new Promise((resolve) => DateTimePickerAndroid.open(getPickerProps(options, resolve)));
}

const iosPrompt = createPrompt<DatePickerOptions, string>();

export const datePicker: DatePicker = {
  pickDate: Platform.OS === 'android' ? pickAndroidDate : iosPrompt.open,
};

/** iOS has no imperative date dialog, so the entry point mounts this beside the app. */
export function IosDatePickerHost(): ReactElement | null {
  const request = iosPrompt.useRequest();
  if (!request) return null;
  const pickerProps = getPickerProps(request.options, request.resolve);
  return (
    <Modal transparent animationType="fade" onRequestClose={pickerProps.onDismiss}>
      <View style={styles.backdrop} onAccessibilityEscape={pickerProps.onDismiss}>
        <Pressable
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={pickerProps.onDismiss}
        />
        <View style={styles.card}>
          <DateTimePicker {...pickerProps} display="inline" themeVariant="light" />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  card: { borderRadius: 20, backgroundColor: 'white' },
});
