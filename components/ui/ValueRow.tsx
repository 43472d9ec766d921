import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { ColorToken } from '@/constants/theme';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  /** Sets a total or a reference number apart in a muted strip. */
  isInset?: boolean;
  color?: ColorToken;
}

/** A label at the left and its value at the right. Screen readers hear "label: value". */
export function ValueRow({ label, value, isInset = false, color }: ValueRowProps): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={twMerge(
        'flex-row flex-wrap items-center justify-between gap-x-4',
        isInset && 'bg-surfaceMuted p-3',
      )}
    >
      <Text variant="bodySmall" className="shrink">
        {label}
      </Text>
      <Text
        variant={isInset ? 'cardTitle' : 'rowTitle'}
        color={color}
        className="shrink grow text-right"
      >
        {value}
      </Text>
    </View>
  );
}
