import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { FONT_FAMILIES } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Option } from '@/utils/options';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface SelectProps {
  label: string;
  options: Option[];
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

function renderItems(options: Option[]): ReactNode {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

function DropdownSelect({ label, options, value, hasError, onChange }: SelectProps): ReactNode {
  const palette = usePalette();
  return (
    <View
      className={twMerge(
        'border bg-surface px-3',
        hasError ? 'border-error' : 'border-borderStrong',
      )}
    >
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={onChange}
        dropdownIconColor={palette.text}
        style={{
          minHeight: 54,
          borderWidth: 0,
          fontSize: 16,
          fontFamily: FONT_FAMILIES.lexend400,
          color: palette.text,
          backgroundColor: palette.surface,
        }}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

// On iOS the picker is a tall wheel, so it opens in a sheet.
function WheelSelect({ label, options, value, hasError, onChange }: SelectProps): ReactNode {
  const palette = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <>
      <PickerButton
        label={label}
        icon={ChevronsUpDown}
        valueText={valueText}
        hasError={hasError}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <Picker
            accessibilityLabel={label}
            selectedValue={value}
            onValueChange={onChange}
            itemStyle={{ color: palette.text, fontSize: 16 }}
          >
            {renderItems(options)}
          </Picker>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const Select = Platform.OS === 'ios' ? WheelSelect : DropdownSelect;

interface SelectFieldProps {
  options: Option[];
  /** Adds a first option whose value is the empty string. */
  emptyLabel?: string;
}

export function SelectField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  options,
  emptyLabel,
}: FieldProps<Fields, Values> & SelectFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <Select
        label={label}
        options={emptyLabel ? [{ value: '', label: emptyLabel }, ...options] : options}
        value={field.value}
        hasError={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
