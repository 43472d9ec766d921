import 'expo-router/testing-library';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { clearCheckoutChoices } from '@/store/checkoutStore';
import { hideToast } from '@/store/toastStore';
import { backend } from './backend';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => {
  const { hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm: string, text: string) => hash(algorithm, text),
  };
});

// Reanimated's published mock, which expo-router installs, leaves this hook out.
Object.assign(jest.requireMock('react-native-reanimated'), { useReducedMotion: () => true });

// The date picker's Android modules, which jest-expo does not provide.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// Jest has no layout engine. FlashList's own jestSetup mocks the same module, but also refers to
// an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

// React captures a stack for every element, and jest-expo for every native module. Jest's limit is 100.
Error.stackTraceLimit = 15;

// Timers are fake, so this is simulated time: `findBy…` advances it while it waits.
configure({ asyncUtilTimeout: 2000 });
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-02-01T10:00:00+05:30') });
  jest.clearAllTimers();
  backend.reset();
  onlineManager.setOnline(true);
  hideToast();
  clearCheckoutChoices();
  await AsyncStorage.clear();
});
