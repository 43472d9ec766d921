import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  main: { className: 'bg-accent', color: 'accentText' },
  primary: { className: 'bg-primary', color: 'primaryText' },
  secondary: { className: 'border-2 border-primary', color: 'primary' },
  destructive: { className: 'bg-errorSurface', color: 'error' },
  plain: { className: '', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const DISABLED = { className: 'bg-surfaceMuted', color: 'textSecondary' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is gold: use it once on a screen. */
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  busyLabel?: string;
  /** Tells apart buttons that share a label. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  isCompact = false,
  icon,
  isDisabled = false,
  isBusy = false,
  busyLabel = label,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isInactive = isDisabled || isBusy;
  const appearance = isInactive ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isInactive}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      haptic={variant === 'main' ? 'medium' : 'light'}
      className={twMerge(
        'flex-row items-center justify-center gap-2 px-4 py-2',
        isCompact ? 'min-h-11' : 'min-h-14',
        appearance.className,
        className,
      )}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette.textSecondary} />}
      {icon && !isBusy && <Glyph icon={icon} size={18} color={appearance.color} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={appearance.color}
        className={twMerge('shrink text-center', variant === 'plain' && !isInactive && 'underline')}
      >
        {isBusy ? busyLabel : label}
      </Text>
    </Touchable>
  );
}
