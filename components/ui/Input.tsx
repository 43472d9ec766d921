import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { usePalette } from '@/hooks/usePalette';
import { Glyph } from './Glyph';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hasError?: boolean;
}

export function Input({
  icon,
  trailing,
  hasError,
  onFocus,
  onBlur,
  className,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={twMerge(
        'flex-row items-center gap-3 bg-surface',
        // The padding gives back what the thicker border takes, so focus shifts nothing.
        isFocused
          ? 'border-[3px] border-accentForeground px-3.5'
          : 'border border-borderStrong px-4 py-0.5',
        hasError && 'border-error',
      )}
    >
      {icon && <Glyph icon={icon} color="textSecondary" />}
      <TextInput
        maxFontSizeMultiplier={2}
        style={{ color: usePalette().text }}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={twMerge(
          'min-h-[50px] min-w-0 flex-1 px-0 font-lexend400 text-[16px] outline-none placeholder:text-textPlaceholder',
          props.multiline && 'min-h-28 py-3',
          className,
        )}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}
