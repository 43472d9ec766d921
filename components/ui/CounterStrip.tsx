import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_THREE_COLUMN_FONT_SCALE = 1.4;

export interface Counter {
  icon: LucideIcon;
  value: string;
  label: string;
  onPress?: () => void;
}

function getColumnCount(counterCount: number, fontScale: number): number {
  if (counterCount === 3) {
    return fontScale > MAX_THREE_COLUMN_FONT_SCALE ? 1 : 3;
  }
  return Math.min(counterCount, 2);
}

/** Up to three counters share one row while the text fits; four make a grid of two by two. */
export function CounterStrip({
  counters,
  footer,
}: {
  counters: Counter[];
  footer?: string;
}): ReactNode {
  const isCompact = counters.some((counter) => counter.value.length > 6);
  const columnCount = getColumnCount(counters.length, useWindowDimensions().fontScale);
  return (
    <View className="border-2 border-border bg-surface">
      <View className="flex-row flex-wrap">
        {counters.map((counter, index) => (
          <CounterCell
            key={counter.label}
            counter={counter}
            isCompact={isCompact}
            className={twMerge(
              'items-center gap-1 border-border px-1 py-4',
              columnCount === 1 && 'w-full',
              columnCount === 2 && 'w-1/2',
              columnCount === 3 && 'flex-1',
              index % columnCount > 0 && 'border-l',
              index >= columnCount && 'border-t',
            )}
          />
        ))}
      </View>
      {footer ? (
        <Text variant="caption" className="border-t border-border p-2 text-center">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

interface CounterCellProps {
  counter: Counter;
  isCompact: boolean;
  className: string;
}

function CounterCell({ counter, isCompact, className }: CounterCellProps): ReactNode {
  const { icon, value, label, onPress } = counter;
  const cellProps = { className, 'aria-label': `${label}: ${value}` };
  const content = (
    <>
      <Glyph icon={icon} color="emphasis" />
      <Text
        variant={isCompact ? 'cardTitle' : 'headline'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="leading-[32px]"
      >
        {value}
      </Text>
      <Text variant="badge" color="textSecondary" className="text-center">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...cellProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" {...cellProps}>
      {content}
    </View>
  );
}
