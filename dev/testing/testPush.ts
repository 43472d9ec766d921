import { act } from '@testing-library/react-native';
import type { MessageListeners, Push, PushPermission } from '@/services/device/push';

export interface TestPush extends Push {
  permission: PushPermission;
  /** What the user chooses at the permission prompt. */
  promptResult: PushPermission;
  /** The link of the notification whose tap starts the app. */
  launchLink?: string;
  tapNotification(link: unknown): void;
}

export function createTestPush(): TestPush {
  const subscribers = new Set<MessageListeners>();
  const push: TestPush = {
    permission: 'requestable',
    promptResult: 'granted',
    tapNotification: (link) => act(() => subscribers.forEach(({ onTap }) => onTap(link))),
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => {
      push.permission = push.promptResult;
      return push.permission;
    }),
    openSettings: jest.fn(async () => undefined),
    getToken: async () => 'device-token',
    subscribeToToken: () => () => undefined,
    subscribeToMessages(listeners) {
      subscribers.add(listeners);
      if (push.launchLink) {
        listeners.onTap(push.launchLink);
      }
      return () => subscribers.delete(listeners);
    },
    unregister: jest.fn(async () => undefined),
  };
  return push;
}
