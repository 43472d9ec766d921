import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform, type Role } from 'react-native';

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

function pressPickerButton(label: string): Promise<void> {
  return pressButton(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
}

/** Picks YYYY-MM-DD or HH:mm in the platform's own date picker. */
export async function pickDate(label: string, value: string): Promise<void> {
  const date = parseISO(value.includes(':') ? `2000-01-01T${value}` : value);
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementationOnce((options) => options.onValueChange?.(event, date));
    await pressPickerButton(label);
    return;
  }
  await pressPickerButton(label);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', event, date);
  await pressButton('Done');
}

/** Selects the option with `value` in the platform's own picker. */
export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await pressPickerButton(label);
  }
  await screen.findAllByLabelText(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  await act(async () => picker?.props.onValueChange(value));
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
}
