import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate } from '@/utils/dates';
import { Text } from './Text';

export function DateTile({ date }: { date: string }): ReactNode {
  return (
    <View className="min-h-14 min-w-14 items-center justify-center border border-border bg-surfaceMuted p-1">
      <Text variant="title">{formatDate(date, 'd')}</Text>
      <Text variant="badge" color="textSecondary">
        {formatDate(date, 'MMM')}
      </Text>
    </View>
  );
}
