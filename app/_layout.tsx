import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { STACK_OPTIONS } from '@/components/navigation/stackOptions';
import { ToastHost } from '@/components/ui/ToastHost';
import { usePushMessages, usePushRegistration } from '@/hooks/notifications/usePush';
import { useInstitute } from '@/hooks/useInstitute';
import { usePalette } from '@/hooks/usePalette';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

// A screen opened by a link has the tabs behind it, so Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  usePushRegistration();
  usePushMessages();
  // Loaded once here, so that no screen requests it after its own data.
  useInstitute();
  const { background } = usePalette();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={STACK_OPTIONS} />
      <ToastHost />
      <StatusBar style="auto" />
    </ThemeProvider>
  );
}
