import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

// Given a maximum and no minimum, the Android dialog moves every earlier date to 1 January 1970.
const DEFAULT_MIN_DATE = '1900-01-01';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  minDate?: string;
  maxDate?: string;
  /** For a date that is years away, such as a date of birth. */
  startsWithYear?: boolean;
  onChange: (value: string) => void;
}

/** Android shows a dialog of its own. iOS supplies a control for the app to present. */
export type DatePicker =
  | { kind: 'dialog'; open: (props: DatePickerProps) => void }
  | { kind: 'inline'; Control: ComponentType<DatePickerProps> };

interface NativePickerProps {
  mode: DatePickerProps['mode'];
  value: Date;
  minimumDate: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

// Values go in and come out as the phone's wall-clock time, so its time zone cannot shift them.
function toNativeProps({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): NativePickerProps {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`),
    minimumDate: parseISO(`${minDate || DEFAULT_MIN_DATE}T00:00`),
    maximumDate: maxDate ? parseISO(`${maxDate}T23:59`) : undefined,
    onValueChange: (_event, date) =>
      onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
  };
}

function openAndroidDialog(props: DatePickerProps): void {
  DateTimePickerAndroid.open({
    ...toNativeProps(props),
    startOnYearSelection: props.startsWithYear,
  });
}

function IosWheel(props: DatePickerProps): ReactNode {
  return (
    <DateTimePicker {...toNativeProps(props)} display="spinner" style={{ alignSelf: 'center' }} />
  );
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidDialog }
    : { kind: 'inline', Control: IosWheel };
