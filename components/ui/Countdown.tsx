import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { formatDuration } from '@/utils/dates';
import { Text } from './Text';

// Lexend's digits are proportional, so each sits in a fixed cell to keep the line still.
export function Countdown({ seconds, color }: { seconds: number; color?: ColorToken }): ReactNode {
  const text = formatDuration(seconds);
  return (
    <View accessible role="timer" aria-label={`${text} left`} className="flex-row">
      {[...text].map((character, index) => (
        <Text
          key={index}
          variant="title"
          color={color}
          className={character === ':' ? 'text-center' : 'min-w-[14px] text-center'}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}
