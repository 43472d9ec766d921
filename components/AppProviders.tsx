import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { Lexend_800ExtraBold } from '@expo-google-fonts/lexend/800ExtraBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAttemptSync } from '@/hooks/assessments/useAttemptSync';
import { useAppStartup } from '@/hooks/useAppStartup';
import { DeviceContext } from '@/hooks/useDevice';
import type { DeviceAdapters } from '@/services/device/adapters';
import { createQueryClient } from '@/services/queryClient';
import { restoreSavedItems } from '@/store/savedItemStore';

const FONTS = {
  Lexend_400Regular,
  Lexend_500Medium,
  Lexend_600SemiBold,
  Lexend_700Bold,
  Lexend_800ExtraBold,
};

export interface AppEnvironment {
  adapters: DeviceAdapters;
  apiUrl: string;
}

export function AppProviders({
  adapters,
  apiUrl,
  children,
}: PropsWithChildren<AppEnvironment>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const isRestored = useAppStartup(adapters, apiUrl, queryClient);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useAttemptSync(queryClient, isRestored);

  useEffect(() => void restoreSavedItems(), []);

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  return (
    <DeviceContext value={adapters}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider preload={false}>{isReady && children}</KeyboardProvider>
      </QueryClientProvider>
    </DeviceContext>
  );
}
