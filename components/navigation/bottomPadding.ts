import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 68;

export const HasTabBarContext = createContext(false);

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, 16);
}

/** The padding that lets the end of scrolling content clear the tab bar or the home indicator. */
export function useBottomPadding(): number {
  const offset = useTabBarOffset();
  return offset + (useContext(HasTabBarContext) ? TAB_BAR_HEIGHT + 16 : 8);
}
