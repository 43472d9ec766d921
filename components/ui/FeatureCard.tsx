import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useHardShadow } from '@/hooks/usePalette';
import { Glyph } from './Glyph';
import { Text } from './Text';

interface FeatureCardProps extends PropsWithChildren {
  overline: string;
  icon: LucideIcon;
}

/** Navy in both themes, so its text uses `brandText` or `brandTextSecondary`. */
export function FeatureCard({ overline, icon, children }: FeatureCardProps): ReactNode {
  return (
    <View className="gap-3 overflow-hidden bg-brand p-5" style={useHardShadow(2)}>
      <View className="absolute -right-10 top-2 opacity-10">
        <Glyph icon={icon} size={180} color="brandText" />
      </View>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      {children}
    </View>
  );
}
