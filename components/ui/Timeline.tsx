import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import type { ColorToken } from '@/constants/theme';
import { useHardShadow } from '@/hooks/usePalette';
import { Glyph } from './Glyph';
import { Text } from './Text';

const NODES = {
  completed: { label: 'Completed', icon: Check, color: 'surface', className: 'bg-success' },
  current: {
    label: 'Current step',
    icon: Navigation,
    color: 'accentText',
    className: 'border-2 border-emphasis bg-accent',
  },
  future: {
    label: 'Not reached',
    icon: Lock,
    color: 'textSecondary',
    className: 'bg-surfaceMuted',
  },
} satisfies Record<
  string,
  { label: string; icon: LucideIcon; color: ColorToken; className: string }
>;

export interface TimelineStep {
  title: string;
  state: keyof typeof NODES;
  caption?: string;
  /** Shown in the current step's card. */
  detail?: ReactNode;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineItem key={step.title} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function TimelineItem({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const shadow = useHardShadow(4);
  const node = NODES[step.state];
  const isCurrent = step.state === 'current';
  return (
    <View className="flex-row gap-4">
      <View className="items-center">
        <View
          accessible
          role="img"
          aria-label={node.label}
          className={twMerge('h-10 w-10 items-center justify-center', node.className)}
        >
          <Glyph icon={node.icon} color={node.color} />
        </View>
        {!isLast && (
          <View
            className={twMerge(
              'min-h-6 w-1 flex-1',
              step.state === 'completed' ? 'bg-success' : 'bg-surfaceSelected',
            )}
          />
        )}
      </View>
      <View className={twMerge('flex-1', !isLast && 'pb-6')}>
        <View
          className={
            isCurrent
              ? 'gap-2 border-2 border-emphasis bg-surface p-4'
              : 'min-h-10 justify-center gap-0.5'
          }
          style={isCurrent ? shadow : undefined}
        >
          <Text variant="rowTitle" color={step.state === 'future' ? 'textSecondary' : 'text'}>
            {step.title}
          </Text>
          {step.caption ? <Text variant="caption">{step.caption}</Text> : null}
          {isCurrent && step.detail}
        </View>
      </View>
    </View>
  );
}
