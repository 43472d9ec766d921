import { registerPushToken } from './api/generated';
import type { DeviceAdapters } from './device/adapters';

// Outlives the session, so that a sign-out made offline is completed later.
const STORAGE_KEY = 'push-registered';

function logFailure(error: unknown): void {
  console.warn('Push registration did not change; it is retried on reconnection or restart', error);
}

/** Sends the phone's token to the server, now and whenever it changes. Returns a stop function. */
export function startPushRegistration({ push, secureStorage }: DeviceAdapters): () => void {
  let sentToken: string | undefined;

  async function sendToken(token: string): Promise<void> {
    // Asking for the token also emits it as an event.
    if (token !== sentToken) {
      sentToken = token;
      await secureStorage.setItem(STORAGE_KEY, 'true');
      await registerPushToken({ body: { token } });
    }
  }

  push.getToken().then(sendToken).catch(logFailure);
  return push.subscribeToToken((token) => void sendToken(token).catch(logFailure));
}

export async function clearPushRegistration({
  push,
  secureStorage,
}: DeviceAdapters): Promise<void> {
  try {
    if (await secureStorage.getItem(STORAGE_KEY)) {
      await push.unregister();
      await secureStorage.removeItem(STORAGE_KEY);
    }
  } catch (error) {
    logFailure(error);
  }
}
