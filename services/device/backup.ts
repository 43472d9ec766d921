import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** Keeps downloaded documents out of iCloud. On Android, `allowBackup` in app.json does this. */
export async function excludeDocumentsFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir);
  }
}
