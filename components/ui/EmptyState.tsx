import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Glyph } from './Glyph';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  description: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, description, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <View className="mb-4 h-24 w-24 items-center justify-center rounded-full bg-brand">
        <Glyph icon={icon} size={44} color="brandTextSecondary" />
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="bodySmall" className="text-center">
        {description}
      </Text>
      {action && <Button {...action} variant="primary" isCompact className="mt-4 px-6" />}
    </View>
  );
}
