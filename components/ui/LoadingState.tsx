import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { usePalette } from '@/hooks/usePalette';

const ROW_KEYS = [1, 2, 3, 4];

/** A spinner over pulsing skeleton rows. Reanimated honours the reduced-motion setting. */
export function LoadingState(): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 1000 }), -1, true));
  }, [opacity]);

  return (
    <View className="gap-4 p-4">
      <ActivityIndicator aria-label="Loading" color={usePalette().primary} />
      <Animated.View style={{ opacity, gap: 8 }}>
        {ROW_KEYS.map((key) => (
          <View
            key={key}
            className="flex-row items-center gap-4 border border-border bg-surface p-4"
          >
            <View className="h-14 w-14 bg-surfaceSelected" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-4/5 bg-surfaceSelected" />
              <View className="h-3 w-1/2 bg-surfaceSelected" />
            </View>
          </View>
        ))}
      </Animated.View>
    </View>
  );
}
