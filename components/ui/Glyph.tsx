import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

interface GlyphProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon in a theme colour. */
export function Glyph({ icon: IconComponent, size = 20, color = 'text' }: GlyphProps): ReactNode {
  return (
    <View aria-hidden>
      <IconComponent size={size} color={usePalette()[color]} strokeWidth={2.2} />
    </View>
  );
}
