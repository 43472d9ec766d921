import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Glyph } from './Glyph';

export function IconTile({
  icon,
  isAccent = false,
}: {
  icon: LucideIcon;
  isAccent?: boolean;
}): ReactNode {
  return (
    <View
      className={twMerge(
        'h-10 w-10 items-center justify-center',
        isAccent ? 'bg-accent' : 'bg-surfaceMuted',
      )}
    >
      <Glyph icon={icon} color={isAccent ? 'accentText' : 'emphasis'} />
    </View>
  );
}
