import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './Glyph';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Shortcut {
  icon: LucideIcon;
  label: string;
  href: Href;
}

export function ShortcutGrid({ shortcuts }: { shortcuts: Shortcut[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {shortcuts.map(({ icon, label, href }) => (
        <Touchable
          key={label}
          onPress={() => router.push(href)}
          className="grow basis-2/5 items-center gap-3 border border-border bg-surface p-4"
        >
          <View className="h-12 w-12 items-center justify-center bg-surfaceMuted">
            <Glyph icon={icon} size={24} color="emphasis" />
          </View>
          <Text variant="label" className="text-center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
