import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

interface CardProps extends PropsWithChildren {
  /** A gold rule: `top` for a featured card, `left` for one that needs action. */
  rule?: 'top' | 'left';
  className?: string;
}

export function Card({ rule, className, children }: CardProps): ReactNode {
  return (
    <View
      className={twMerge(
        'gap-4 border border-border bg-surface p-5',
        rule === 'top' && 'border-t-4 border-t-accent',
        rule === 'left' && 'border-l-4 border-l-accent',
        className,
      )}
    >
      {children}
    </View>
  );
}
