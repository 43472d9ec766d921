import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { Text } from './Text';

interface MetricProps {
  value: number;
  /** Singular: "day". */
  unit: string;
  color?: ColorToken;
}

/** A large number over its unit, for the leading edge of a row. */
export function Metric({ value, unit, color }: MetricProps): ReactNode {
  return (
    <View className="min-w-10 items-center">
      <Text variant="title" color={color}>
        {value}
      </Text>
      <Text variant="badge" color="textSecondary">
        {value === 1 ? unit : `${unit}s`}
      </Text>
    </View>
  );
}
