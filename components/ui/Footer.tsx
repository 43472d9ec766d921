import { createContext, useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const PADDING_ABOVE_KEYBOARD = 12;

const FooterHeightContext = createContext(0);
const SetFooterHeightContext = createContext<((height: number) => void) | null>(null);

/** Lets a screen's scrolling content know how much of it the footer covers above the keyboard. */
export function FooterHeightProvider({ children }: PropsWithChildren): ReactNode {
  const [height, setHeight] = useState(0);
  return (
    <SetFooterHeightContext value={setHeight}>
      <FooterHeightContext value={height}>{children}</FooterHeightContext>
    </SetFooterHeightContext>
  );
}

export function useFooterHeight(): number {
  return useContext(FooterHeightContext);
}

/** Pinned under a screen's scrolling content, as its sibling. It rises with the keyboard. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 20);
  const setHeight = useContext(SetFooterHeightContext);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - PADDING_ABOVE_KEYBOARD }}>
      <View
        className="gap-3 border-t border-border bg-background px-4 pt-4"
        style={{ paddingBottom }}
        onLayout={(event) => setHeight?.(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}
