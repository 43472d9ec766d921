import { fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { advanceTime } from '@/dev/testing/actions';
import { configureApiClient } from '@/services/api/client';
import { downloadFile, loadFile } from '@/services/api/download';
import { fileCache } from '@/services/device/fileCache';
import { PdfView } from '@/services/device/PdfView';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));

const RECEIPT = {
  path: '/payments/1/receipt',
  fileName: 'RC/26-27/1.pdf',
  mimeType: 'application/pdf',
};

describe("the phone's file cache, on expo-file-system's in-memory mock", () => {
  function interruptNextDownload() {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, file) => {
      file.write('partial');
      throw new Error('Connection reset');
    });
  }

  beforeEach(async () => {
    configureApiClient({ apiUrl: 'https://api.test', getToken: () => 'test-token' });
    await fileCache.clear();
  });

  it('sends the bearer token', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await downloadFile(fileCache, RECEIPT);

    expect(download.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer test-token' });
  });

  it('finds a download under a file name without slashes', async () => {
    await downloadFile(fileCache, RECEIPT);

    expect(await fileCache.find(RECEIPT)).toMatch(/\/document\/downloads\/\w+\/RC-26-27-1\.pdf$/);
  });

  it('keeps nothing of an interrupted download', async () => {
    interruptNextDownload();

    await expect(downloadFile(fileCache, RECEIPT)).rejects.toMatchObject({
      code: 'download_failed',
    });

    expect(await fileCache.find(RECEIPT)).toBeUndefined();
    expect(Paths.cache.list()).toEqual([]);
  });

  it('falls back to the intact stored copy when a refresh is interrupted', async () => {
    await downloadFile(fileCache, RECEIPT);
    interruptNextDownload();

    const uri = await loadFile(fileCache, RECEIPT, { isOnline: true });

    expect(await new File(uri).text()).toBe('mock:https://api.test/payments/1/receipt');
  });

  it('removes one path and keeps the others', async () => {
    const otherFile = { ...RECEIPT, path: '/payments/2/receipt' };
    await downloadFile(fileCache, RECEIPT);
    const otherUri = await downloadFile(fileCache, otherFile);

    await fileCache.remove(RECEIPT.path);

    expect([await fileCache.find(RECEIPT), await fileCache.find(otherFile)]).toEqual([
      undefined,
      otherUri,
    ]);
  });
});

describe('PdfView, on the JavaScript side of react-native-pdf', () => {
  it.each([
    ['loadComplete|12|595|842', 'onPageChange', [1, 12]],
    ['pageChanged|3|12', 'onPageChange', [3, 12]],
    ['error|Load pdf failed', 'onError', [new Error('Load pdf failed')]],
  ])('passes the native message %s to %s', async (message, callbackName, expectedArguments) => {
    const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
    render(<PdfView uri="file:///downloads/note.pdf" {...callbacks} />);
    await advanceTime(0);

    fireEvent(screen.UNSAFE_getByProps({ path: '/downloads/note.pdf' }), 'change', {
      nativeEvent: { message },
    });

    expect(callbacks[callbackName]).toHaveBeenCalledWith(...expectedArguments);
  });
});
