import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View className="flex-row">
      <View className="shrink px-2 py-0.5" style={{ backgroundColor: usePalette()[background] }}>
        <Text variant="badge" color={foreground}>
          {label}
        </Text>
      </View>
    </View>
  );
}
