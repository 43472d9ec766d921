import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useDevice } from '@/hooks/useDevice';
import type { HapticEffect } from '@/services/device/haptics';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  haptic?: HapticEffect;
}

/** The base of everything tappable: pressed feedback, a haptic and the button role. */
export function Touchable({
  onPress,
  haptic = 'light',
  className,
  ...props
}: TouchableProps): ReactNode {
  const { haptics } = useDevice();
  return (
    <Pressable
      role="button"
      className={twMerge('active:scale-[0.98] active:opacity-80', className)}
      onPress={() => {
        haptics.play(haptic);
        onPress();
      }}
      {...props}
    />
  );
}
