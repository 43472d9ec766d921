import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

const VARIANT_CLASSES = {
  display: 'font-lexend800 text-[36px] leading-[42px] tracking-[-1.5px] uppercase',
  displaySmall: 'font-lexend800 text-[28px] leading-[32px] tracking-[-1px] uppercase',
  headline: 'font-lexend800 text-[24px] leading-[32px] tracking-[-0.6px]',
  title: 'font-lexend800 text-[20px] leading-[26px] tracking-[-0.5px]',
  cardTitle: 'font-lexend700 text-[18px] leading-[26px]',
  rowTitle: 'font-lexend600 text-[16px] leading-[22px]',
  body: 'font-lexend400 text-[16px] leading-[24px]',
  bodySmall: 'font-lexend400 text-[14px] leading-[20px]',
  label: 'font-lexend700 text-[14px] leading-[20px]',
  caption: 'font-lexend500 text-[12px] leading-[16px]',
  overline: 'font-lexend700 text-[12px] leading-[16px] tracking-[1.2px] uppercase',
  badge: 'font-lexend700 text-[11px] leading-[14px] tracking-[0.5px] uppercase',
  button: 'font-lexend700 text-[16px] leading-[24px] tracking-[0.8px] uppercase',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

const SECONDARY_VARIANTS: TextVariant[] = ['bodySmall', 'caption', 'overline'];
const LARGE_VARIANTS: TextVariant[] = ['display', 'displaySmall', 'headline', 'title'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  color,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.4 : 2}
      className={twMerge(VARIANT_CLASSES[variant], className)}
      style={[{ color: palette[color ?? defaultColor] }, style]}
      {...props}
    />
  );
}
