import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { QueryView, type QueryState } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { SearchInput } from '@/components/ui/SearchInput';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Option } from '@/utils/options';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface ChecklistFieldProps {
  options: Option[];
  /** The query that `options` come from, whose loading or failure the sheet shows. */
  query: QueryState<unknown>;
}

/** Holds the values of any number of options, which are ticked in a sheet. */
export function ChecklistField<Fields extends FieldValues, Values>({
  control,
  name,
  label,
  hint,
  options,
  query,
}: FieldProps<Fields, Values> & ChecklistFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const values: string[] = field.value;
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon={ListChecks}
        valueText={selectedLabels.join('\n') || undefined}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <QueryView query={query}>
            {() => <Checklist options={options} values={values} onChange={field.onChange} />}
          </QueryView>
          <Button label="Done" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface ChecklistProps {
  options: Option[];
  values: string[];
  onChange: (values: string[]) => void;
}

function Checklist({ options, values, onChange }: ChecklistProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter(({ label }) =>
    label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <View className="gap-2">
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
        <SearchInput label="Search" value={searchText} onChange={setSearchText} />
      )}
      {matches.length === 0 && <Text variant="bodySmall">Nothing to choose from</Text>}
      {matches.map(({ value, label }) => {
        const isSelected = values.includes(value);
        return (
          <ChoiceRow
            key={value}
            role="checkbox"
            label={label}
            isSelected={isSelected}
            onPress={() =>
              onChange(isSelected ? values.filter((other) => other !== value) : [...values, value])
            }
          />
        );
      })}
    </View>
  );
}
