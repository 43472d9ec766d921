import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Pinned under a screen's scrolling content, as its sibling. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="gap-3 border-t border-border bg-background px-4 pt-4"
      style={{ paddingBottom: Math.max(insets.bottom, 20) }}
    >
      {children}
    </View>
  );
}
