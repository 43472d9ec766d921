import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  value,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{label}</Text>
        {description ? <Text variant="bodySmall">{description}</Text> : null}
      </View>
      <View
        className={twMerge(
          'w-12 border-2 p-0.5',
          value ? 'items-end border-primary bg-primary' : 'items-start border-borderStrong',
          isDisabled && 'opacity-50',
        )}
      >
        <View className={twMerge('h-5 w-5', value ? 'bg-primaryText' : 'bg-borderStrong')} />
      </View>
    </Touchable>
  );
}
