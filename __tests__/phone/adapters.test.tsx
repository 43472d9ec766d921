import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { excludeDocumentsFromBackup } from '@/services/device/backup';
import { datePicker } from '@/services/device/datePicker';
import { createNetwork } from '@/services/device/network';
import { secureStorage } from '@/services/device/secureStorage';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-secure-store', () => jest.requireActual('@/dev/testing/mocks/expo-secure-store'));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/Documents' } },
  ios: { excludeFromBackupKey: jest.fn() },
}));

describe('secure storage', () => {
  it('returns what it stored', async () => {
    await secureStorage.setItem('session', 'token');

    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('ignores a keychain item that outlived an uninstall', async () => {
    await secureStorage.setItem('session', 'token');

    await AsyncStorage.clear();

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('binds an item to this device', async () => {
    await secureStorage.setItem('session', 'token');

    expect(setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

it('excludes the document directory from iCloud, on iOS only', async () => {
  await excludeDocumentsFromBackup();

  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls.flat()).toEqual(
    Platform.select({ ios: ['/Documents'], android: [] }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, [true]],
  [{ isConnected: true, isInternetReachable: false }, [false]],
  [{ isConnected: false, isInternetReachable: null }, [false]],
  [{ isConnected: true, isInternetReachable: null }, []],
])('reports the network state %j as %j', (state, expectedReports) => {
  NetInfo.addEventListener.mockImplementation((reportState) => reportState(state));
  const listener = jest.fn();

  createNetwork('https://api.test').subscribe(listener);

  expect(listener.mock.calls.flat()).toEqual(expectedReports);
});

describe('the date picker', () => {
  function getNativeProps(props) {
    if (datePicker.kind === 'dialog') {
      const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
      datePicker.open(props);
      return open.mock.lastCall[0];
    }
    render(<datePicker.Control {...props} />);
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }

  it('allows a date of birth before 1970', () => {
    const { minimumDate } = getNativeProps({
      mode: 'date',
      value: '1995-01-01',
      maxDate: '2027-02-01',
    });

    expect(minimumDate.getFullYear()).toBe(1900);
  });

  it.each([
    ['date', '1965-12-31'],
    ['date', '2027-03-14'],
    ['time', '23:45'],
  ])("returns the %s %s unshifted by the phone's time zone", (mode, value) => {
    const onChange = jest.fn();
    const nativeProps = getNativeProps({ mode, value, onChange });

    nativeProps.onValueChange({}, nativeProps.value);

    expect(onChange).toHaveBeenCalledWith(value);
  });
});
