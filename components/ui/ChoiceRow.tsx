import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  label: string;
  description?: string;
  trailing?: ReactNode;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  label,
  description,
  trailing,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={twMerge(
        'min-h-14 flex-row items-center gap-3',
        isSelected
          ? 'border-2 border-primary bg-infoSurface p-[15px]'
          : 'border border-borderStrong bg-surface p-4',
        isDisabled && !isSelected && 'border-border bg-surfaceMuted',
      )}
    >
      <View
        className={twMerge(
          'h-5 w-5 items-center justify-center border-2',
          isSelected ? 'border-primary bg-primary' : 'border-borderStrong',
        )}
      >
        {isSelected && role === 'radio' && <View className="h-2 w-2 bg-primaryText" />}
        {isSelected && role === 'checkbox' && <Glyph icon={Check} size={14} color="primaryText" />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant={description ? 'rowTitle' : 'body'}>{label}</Text>
        {description ? <Text variant="bodySmall">{description}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}
