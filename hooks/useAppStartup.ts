import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { configureApiClient } from '@/services/api/client';
import { removeTemporaryFile } from '@/services/api/download';
import type { DeviceAdapters } from '@/services/device/adapters';
import { QueryPersistence } from '@/services/queryPersistence';
import { loadSession } from '@/services/sessionStorage';
import { useAccountStore } from '@/store/accountStore';
import { showToast } from '@/store/toastStore';
import { endSession } from './account/sessionLifecycle';

function connectApiClient(adapters: DeviceAdapters, apiUrl: string): void {
  configureApiClient({
    apiUrl,
    getToken: () => useAccountStore.getState().session?.token,
    onUnauthorized() {
      void endSession(adapters);
      showToast('Your session has ended. Sign in again.');
      router.push('/sign-in');
    },
    onUnreachable() {
      if (onlineManager.isOnline()) {
        adapters.network.checkNow();
      }
    },
  });
  onlineManager.setEventListener((setOnline) => adapters.network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state === 'active');
      // iOS reports no network change to an app in the background.
      if (state === 'active') {
        adapters.network.checkNow();
      }
    });
    return () => subscription.remove();
  });
}

async function deleteTemporaryFiles({ fileCache, filePicker }: DeviceAdapters): Promise<void> {
  await removeTemporaryFile(fileCache);
  filePicker.deleteAllCopies();
}

/** Connects the API client and restores the session and its cache. Returns true when done. */
export function useAppStartup(
  adapters: DeviceAdapters,
  apiUrl: string,
  queryClient: QueryClient,
): boolean {
  const [persistence] = useState(() => new QueryPersistence(queryClient));
  const [isReady, setIsReady] = useState(false);
  const userId = useAccountStore((state) => state.session?.userId);
  const cachedUserId = useRef<string | undefined>(undefined);

  useEffect(() => {
    async function restoreState(): Promise<void> {
      const session = await loadSession(adapters.secureStorage);
      cachedUserId.current = session?.userId;
      useAccountStore.setState({ session });
      await persistence.restoreAccount(session?.userId);
      setIsReady(true);
    }
    connectApiClient(adapters, apiUrl);
    void restoreState();
    deleteTemporaryFiles(adapters).catch((error: unknown) =>
      console.warn('Could not delete the temporary files of the previous run', error),
    );
    return () => persistence.stopSaving();
  }, [adapters, apiUrl, persistence]);

  // An effect runs after the previous account's screens have unmounted, so they do not refetch.
  useEffect(() => {
    if (isReady && userId !== cachedUserId.current) {
      cachedUserId.current = userId;
      void persistence.switchAccount(userId);
    }
  }, [isReady, userId, persistence]);

  return isReady;
}
