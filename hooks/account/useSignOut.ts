import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { signOut } from '@/services/api/generated';
import { removeSyncedAttempts } from '@/store/attemptStore';
import { useDevice } from '../useDevice';
import { endSession } from './sessionLifecycle';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const adapters = useDevice();
  return useMutation({
    async mutationFn() {
      // Signing out must work at sea, so the phone forgets the token even if revoking it fails.
      await Promise.allSettled(onlineManager.isOnline() ? [signOut()] : []);
      router.dismissTo('/');
      // `removeSyncedAttempts` reads the session, so it is called first.
      await Promise.all([removeSyncedAttempts(), endSession(adapters)]);
    },
    meta: { skipInvalidation: true },
  });
}
