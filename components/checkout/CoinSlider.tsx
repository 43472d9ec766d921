import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/usePalette';
import { formatNumber } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface CoinSliderProps {
  value: number;
  maxCoins: number;
  coinBalance: number;
  onChange: (value: number) => void;
}

export function CoinSlider({ value, maxCoins, coinBalance, onChange }: CoinSliderProps): ReactNode {
  const palette = usePalette();
  // The native slider tracks a drag itself; sending each value back would make its thumb jitter.
  const [dragStartValue, setDragStartValue] = useState<number>();
  return (
    <View className="gap-1 border-b border-border pb-4">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="overline">Coins</Text>
          <Text variant="rowTitle">
            {formatNumber(value)} of {formatNumber(maxCoins)}
          </Text>
        </View>
        <Button
          label="Use maximum"
          variant="secondary"
          isCompact
          onPress={() => onChange(maxCoins)}
        />
      </View>
      <Slider
        accessibilityLabel="Coins to redeem"
        // Only View translates the aria props, so the native slider needs its own.
        accessibilityValue={{ text: formatCount(value, 'coin') }}
        aria-valuemin={0}
        aria-valuemax={maxCoins}
        aria-valuenow={value}
        maximumValue={maxCoins}
        step={1}
        tapToSeek
        value={dragStartValue ?? value}
        onSlidingStart={() => setDragStartValue(value)}
        onValueChange={(newValue) => onChange(Math.round(newValue))}
        onSlidingComplete={() => setDragStartValue(undefined)}
        minimumTrackTintColor={palette.emphasis}
        maximumTrackTintColor={palette.borderStrong}
        thumbTintColor={palette.emphasis}
        style={{ height: 44 }}
      />
      <Text variant="caption">
        You have {formatCount(coinBalance, 'coin')}, worth ₹1 each. Coins can pay up to half of a
        fee.
      </Text>
    </View>
  );
}
