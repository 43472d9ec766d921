import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `blocked` can be changed only in the phone's settings. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

export interface MessageListeners {
  onReceive: () => void;
  onTap: (link: unknown) => void;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  /** The native APNs or FCM token. */
  getToken(): Promise<string>;
  subscribeToToken(listener: (token: string) => void): () => void;
  /** Also reports the tap that launched the app. */
  subscribeToMessages(listeners: MessageListeners): () => void;
  /** Clears the tray and invalidates the token. On Android it rejects while offline. */
  unregister(): Promise<void>;
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'requestable' : 'blocked';
}

// The id is `defaultChannel` in app.json. Android 13 shows no prompt until a channel exists.
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Institute notices',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// FCM's `data` arrives as `content.data`, but the custom keys of an APNs payload only in the trigger.
function readLink({ content, trigger }: Notifications.NotificationRequest): unknown {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return content.data?.link ?? apnsPayload?.link;
}

export const push: Push = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings,

  async getToken() {
    await createAndroidChannel();
    const token = await Notifications.getDevicePushTokenAsync();
    return token.data;
  },

  subscribeToToken(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(token.data));
    return () => subscription.remove();
  },

  subscribeToMessages({ onReceive, onTap }) {
    function handleTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      onTap(readLink(response.notification.request));
    }

    // Without a handler, a push that arrives while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const subscriptions = [
      Notifications.addNotificationReceivedListener(onReceive),
      Notifications.addNotificationResponseReceivedListener(handleTap),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleTap(launchResponse);
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },
};
