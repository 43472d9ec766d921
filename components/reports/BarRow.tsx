import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ValueRow } from '@/components/ui/ValueRow';

interface BarRowProps {
  label: string;
  value: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
}

/** One bar of a horizontal bar chart, under its label and value. */
export function BarRow({ label, value, fraction }: BarRowProps): ReactNode {
  return (
    <View className="gap-1 pb-1">
      <ValueRow label={label} value={value} />
      <View className="h-3 bg-surfaceSelected">
        <View className="h-full bg-emphasis" style={{ width: `${fraction * 100}%` }} />
      </View>
    </View>
  );
}
