import { randomUUID } from 'expo-crypto';
import type { Push, PushPermission } from '@/services/device/push';

async function grantPermission(): Promise<PushPermission> {
  localStorage.setItem('push-permission', 'granted');
  return 'granted';
}

/** Pushes to its token appear at /dev/messages. A link stored as `push-tap` opens on next load. */
export const browserPush: Push = {
  getPermission: async () => (localStorage.getItem('push-permission') ? 'granted' : 'requestable'),
  requestPermission: grantPermission,
  openSettings: async () => void (await grantPermission()),

  async getToken() {
    const token = localStorage.getItem('push-token') ?? `preview-${randomUUID()}`;
    localStorage.setItem('push-token', token);
    return token;
  },

  subscribeToToken: () => () => undefined,

  subscribeToMessages({ onTap }) {
    const link = localStorage.getItem('push-tap');
    if (link) {
      localStorage.removeItem('push-tap');
      onTap(link);
    }
    return () => undefined;
  },

  unregister: async () => localStorage.removeItem('push-token'),
};
