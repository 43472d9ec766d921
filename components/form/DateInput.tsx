import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useDevice } from '@/hooks/useDevice';
import type { DatePickerProps } from '@/services/device/datePicker';
import { formatDate, formatTime, getToday } from '@/utils/dates';
import { PickerButton } from './PickerButton';

const DEFAULT_TIME = '09:00';

export interface DateInputProps extends Omit<DatePickerProps, 'mode'> {
  label: string;
  mode?: DatePickerProps['mode'];
  /** Where the picker opens while `value` is the empty string. */
  initialValue?: string;
  isClearable?: boolean;
  hasError?: boolean;
}

function getDefaultDate({
  minDate,
  maxDate,
}: Pick<DatePickerProps, 'minDate' | 'maxDate'>): string {
  const today = getToday();
  if (minDate && minDate > today) {
    return minDate;
  }
  return maxDate && maxDate < today ? maxDate : today;
}

export function DateInput({
  label,
  mode = 'date',
  value,
  initialValue,
  isClearable,
  hasError,
  onChange,
  ...limits
}: DateInputProps): ReactNode {
  const { datePicker } = useDevice();
  const [draftValue, setDraftValue] = useState<string>();
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function openPicker(): void {
    const startValue =
      value || initialValue || (mode === 'date' ? getDefaultDate(limits) : DEFAULT_TIME);
    if (datePicker.kind === 'dialog') {
      datePicker.open({ ...limits, mode, value: startValue, onChange });
    } else {
      setDraftValue(startValue);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? Calendar : Clock}
        valueText={value ? formatValue(value) : undefined}
        hasError={hasError}
        onPress={openPicker}
        onClear={isClearable ? () => onChange('') : undefined}
      />
      {datePicker.kind === 'inline' && draftValue !== undefined && (
        <Sheet title={label} onClose={() => setDraftValue(undefined)}>
          <datePicker.Control {...limits} mode={mode} value={draftValue} onChange={setDraftValue} />
          <Button
            label="Done"
            onPress={() => {
              onChange(draftValue);
              setDraftValue(undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
