import type { Session } from '@/services/api/generated';
import type { DeviceAdapters } from '@/services/device/adapters';
import { saveSession } from '@/services/sessionStorage';
import { useAccountStore } from '@/store/accountStore';
import { clearCheckoutChoices } from '@/store/checkoutStore';
import { setSavedItems } from '@/store/savedItemStore';

async function clearFiles(adapters: DeviceAdapters): Promise<void> {
  await adapters.fileCache.clear();
  await setSavedItems([]);
  adapters.filePicker.deleteAllCopies();
}

export async function startSession(
  adapters: DeviceAdapters,
  { token, user }: Session,
): Promise<void> {
  const session = { token, userId: user.id, role: user.role };
  // Also cleared here, in case the app was killed during the previous sign-out.
  await clearFiles(adapters);
  await saveSession(adapters.secureStorage, session);
  useAccountStore.setState({ session });
}

/** `useAppStartup` drops the query cache when the account changes. */
export async function endSession(adapters: DeviceAdapters): Promise<void> {
  useAccountStore.setState({ session: null });
  clearCheckoutChoices();
  await saveSession(adapters.secureStorage, null);
  await clearFiles(adapters);
}
