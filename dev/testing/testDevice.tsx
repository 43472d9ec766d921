import { act } from '@testing-library/react-native';
import { Text } from 'react-native';
import type { DeviceAdapters } from '@/services/device/adapters';
import { datePicker } from '@/services/device/datePicker';
import type { FileCache } from '@/services/device/fileCache';
import type { SecureStorage } from '@/services/device/secureStorage';
import { backend } from './backend';
import { createTestPush, type TestPush } from './testPush';

export interface TestDevice extends DeviceAdapters {
  /** The API paths of the files on the phone. */
  cachedPaths: Set<string>;
  push: TestPush;
  setOnline(isOnline: boolean): void;
}

function createSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFileCache(cachedPaths: Set<string>): FileCache {
  return {
    find: async ({ path }) => (cachedPaths.has(path) ? `file://${path}` : undefined),
    download: jest.fn(async ({ path }, { url }) => {
      if (!backend.isReachable) {
        throw new Error(`Cannot download ${path} while offline`);
      }
      cachedPaths.add(path);
      return url.replace(new URL(url).origin, 'file://');
    }),
    remove: async (path) => void cachedPaths.delete(path),
    clear: async () => cachedPaths.clear(),
  };
}

function createAsyncMock(): jest.Mock {
  return jest.fn(async () => undefined);
}

export function createTestDevice(): TestDevice {
  const cachedPaths = new Set<string>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  return {
    cachedPaths,
    setOnline(isOnline) {
      backend.isReachable = isOnline;
      act(() => networkListeners.forEach((listener) => listener(isOnline)));
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(backend.isReachable);
        return () => networkListeners.delete(listener);
      },
      checkNow: jest.fn(),
    },
    datePicker,
    fileCache: createFileCache(cachedPaths),
    filePicker: {
      takePhoto: createAsyncMock(),
      pickPhoto: createAsyncMock(),
      pickFile: createAsyncMock(),
      deleteCopy: jest.fn(),
      deleteAllCopies: jest.fn(),
    },
    haptics: { play: jest.fn() },
    push: createTestPush(),
    secureStorage: createSecureStorage(),
    sharing: {
      openUrl: createAsyncMock(),
      shareFile: createAsyncMock(),
      shareText: createAsyncMock(),
      copyText: createAsyncMock(),
    },
    PdfView: ({ uri }) => <Text>PDF {uri}</Text>,
  };
}
