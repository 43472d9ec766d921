import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { Option } from '@/utils/options';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectorProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A scrolling single choice. It brings its own side margins, so place it edge to edge. */
export function Chips<Value extends string>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={twMerge(
              'min-h-11 min-w-11 items-center justify-center border px-3.5',
              isSelected ? 'border-primary bg-primary' : 'border-borderStrong bg-surface',
            )}
          >
            <Text
              variant="caption"
              color={isSelected ? 'primaryText' : 'text'}
              className="font-lexend700"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
