import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { TONE_COLORS, type Tone } from '@/constants/theme';
import { useDevice } from '@/hooks/useDevice';
import { usePalette } from '@/hooks/usePalette';
import { Glyph } from './Glyph';
import { Text } from './Text';

export interface OutcomeProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  description: string;
}

/** The head of a result screen. */
export function Outcome({ tone, icon, title, description }: OutcomeProps): ReactNode {
  const { haptics } = useDevice();
  const { foreground, background } = TONE_COLORS[tone];
  useEffect(() => {
    if (tone === 'success') {
      haptics.play('success');
    }
  }, [tone, haptics]);

  return (
    <View aria-live="polite" className="items-center gap-2 pt-6">
      <Animated.View entering={ZoomIn.duration(200)}>
        <View
          className="mb-4 h-24 w-24 items-center justify-center rounded-full"
          style={{ backgroundColor: usePalette()[background] }}
        >
          <Glyph icon={icon} size={52} color={foreground} />
        </View>
      </Animated.View>
      <Text variant="headline" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {description}
      </Text>
    </View>
  );
}
