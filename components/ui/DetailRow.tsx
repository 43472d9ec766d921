import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface DetailRowProps {
  icon: LucideIcon;
  label: string;
  /** The row is left out when this is empty. */
  value: string | null | undefined;
}

export function DetailRow({ icon, label, value }: DetailRowProps): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <View className="flex-row gap-3">
      <Glyph icon={icon} color="emphasis" />
      <View className="flex-1 gap-0.5">
        <Text variant="caption">{label}</Text>
        <Text>{value}</Text>
      </View>
    </View>
  );
}
