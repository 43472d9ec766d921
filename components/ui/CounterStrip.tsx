import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Counter {
  icon: LucideIcon;
  value: string;
  label: string;
  onPress?: () => void;
}

/** Up to three counters share one row; four make a grid of two by two. */
export function CounterStrip({
  counters,
  footer,
}: {
  counters: Counter[];
  footer?: string;
}): ReactNode {
  const isCompact = counters.some((counter) => counter.value.length > 6);
  const columnCount = counters.length === 4 ? 2 : counters.length;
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
              columnCount === 2 ? 'w-1/2' : 'flex-1',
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
      <Text variant={isCompact ? 'cardTitle' : 'headline'} className="leading-[32px]">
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
