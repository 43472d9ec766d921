import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

interface PickerButtonProps {
  label: string;
  icon: LucideIcon;
  valueText: string | undefined;
  hasError?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  label,
  icon,
  valueText,
  hasError,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  return (
    <View
      className={twMerge(
        'flex-row items-center border bg-surface',
        hasError ? 'border-error' : 'border-borderStrong',
      )}
    >
      <Touchable
        aria-label={`${label}: ${valueText ?? 'Choose'}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-[54px] flex-1 flex-row items-center gap-3 px-4 py-2"
      >
        <Glyph icon={icon} color="textSecondary" />
        <Text color={valueText ? 'text' : 'textSecondary'} className="flex-1">
          {valueText ?? 'Choose'}
        </Text>
      </Touchable>
      {onClear && valueText ? (
        <IconButton icon={X} label={`Clear ${label}`} onPress={onClear} />
      ) : null}
    </View>
  );
}
