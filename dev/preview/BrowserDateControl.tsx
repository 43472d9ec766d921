import type { ReactNode } from 'react';
import type { DatePickerProps } from '@/services/device/datePicker';

export function BrowserDateControl({
  mode,
  value,
  minDate,
  maxDate,
  onChange,
}: DatePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label="Picker value"
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{ padding: 16, fontSize: 18 }}
    />
  );
}
