import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { AppError } from '../errors';

/** Hands something to another app. */
export interface Sharing {
  openUrl(url: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(message: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export const sharing: Sharing = {
  async openUrl(url) {
    await openURL(url).catch(() => {
      throw new AppError('no_app', 'No app on this phone opened that link');
    });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  // expo-sharing shares files only.
  async shareText(message) {
    await Share.share({ message });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
