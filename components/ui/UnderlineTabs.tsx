import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { SelectorProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0 border-b border-border"
      contentContainerClassName="grow"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={twMerge(
              'min-h-12 grow items-center justify-center border-b-2 px-1',
              isSelected ? 'border-accentForeground' : 'border-transparent',
            )}
          >
            <Text
              variant="badge"
              color={isSelected ? 'text' : 'textSecondary'}
              className="tracking-[0px]"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
