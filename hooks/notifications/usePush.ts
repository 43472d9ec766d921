import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { PushPermission } from '@/services/device/push';
import { getErrorMessage } from '@/services/errors';
import { clearPushRegistration, startPushRegistration } from '@/services/pushRegistration';
import { useAccountStore } from '@/store/accountStore';
import { showToast } from '@/store/toastStore';
import { isInAppRoute } from '@/utils/routes';
import { useDevice } from '../useDevice';
import { useInstitute } from '../useInstitute';
import { useIsOnline } from '../useIsOnline';
import { useMarkReadByLink } from './useNotifications';

const PERMISSION_QUERY_KEY = ['push-permission'];

interface PushPrompt {
  /** Undefined when the server cannot push, so that no screen offers it. */
  permission: PushPermission | undefined;
  /** Shows the phone's prompt, unless it has been answered. */
  requestPermission: () => void;
}

// As a query, it is read again when the app returns from the phone's settings.
function useDevicePermission(): PushPermission | undefined {
  const { push } = useDevice();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  }).data;
}

export function usePushPrompt(): PushPrompt {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const devicePermission = useDevicePermission();
  const permission = useInstitute().data?.capabilities.push ? devicePermission : undefined;
  const request = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
    onError: (error) => showToast(getErrorMessage(error)),
    meta: { skipInvalidation: true },
  });
  return {
    permission,
    requestPermission() {
      if (permission === 'requestable') {
        request.mutate();
      }
    },
  };
}

/** Keeps the phone registered for push for exactly as long as it is signed in. */
export function usePushRegistration(): void {
  const adapters = useDevice();
  const sessionToken = useAccountStore((state) => state.session?.token);
  const isGranted = useDevicePermission() === 'granted';
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!sessionToken) {
      void clearPushRegistration(adapters);
      return undefined;
    }
    return isGranted && isOnline ? startPushRegistration(adapters) : undefined;
  }, [adapters, sessionToken, isGranted, isOnline]);
}

/** Opens a tapped notification's screen, and refreshes the visible one when a push arrives. */
export function usePushMessages(): void {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkReadByLink();
  useEffect(
    () =>
      push.subscribeToMessages({
        onReceive: () => void queryClient.invalidateQueries(),
        onTap(link) {
          router.push(isInAppRoute(link) ? link : '/notifications');
          if (isInAppRoute(link) && useAccountStore.getState().session) {
            markRead(link);
          }
        },
      }),
    [push, queryClient, markRead],
  );
}
