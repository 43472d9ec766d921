import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { buildPickedFile } from '@/dev/testing/fixtures/records';
import { uploadFile } from '@/services/api/upload';
import { filePicker } from '@/services/device/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('the file picker', () => {
  function setPickedImage(size) {
    const image = {
      ...size,
      saveAsync: async ({ format }) => ({ uri: `file:///saved.${format}` }),
    };
    const manipulator = {
      resize: jest.fn(() => manipulator),
      renderAsync: jest.fn(async () => image),
    };
    ImageManipulator.manipulate.mockReturnValue(manipulator);
    const result = { assets: [{ uri: 'file:///cdc.heic', mimeType: 'image/heic' }] };
    launchImageLibraryAsync.mockResolvedValue(result);
    getDocumentAsync.mockResolvedValue(result);
    return manipulator;
  }

  it.each([
    [{ width: 4000, height: 3000 }, [{ width: 2000 }]],
    [{ width: 3000, height: 4000 }, [{ height: 2000 }]],
    [{ width: 2000, height: 900 }, []],
  ])('resizes an image of %o with %o', async (size, expectedResizes) => {
    const manipulator = setPickedImage(size);

    await filePicker.pickPhoto();

    expect(manipulator.resize.mock.calls.flat()).toEqual(expectedResizes);
  });

  it('converts a HEIC file to JPEG', async () => {
    setPickedImage({ width: 900, height: 900 });

    const file = await filePicker.pickFile(['image/*']);

    expect(file.formPart).toMatchObject({ uri: 'file:///saved.jpeg', type: 'image/jpeg' });
  });

  it('explains an image that the phone cannot decode', async () => {
    setPickedImage({}).renderAsync.mockRejectedValue(new Error('Decoding failed'));

    await expect(filePicker.pickPhoto()).rejects.toThrow('This image is damaged');
  });

  function createCachedFile(directoryName) {
    const directory = new Directory(Paths.cache, directoryName);
    directory.create({ idempotent: true });
    const file = new File(directory, 'passport.heic');
    file.write('content');
    return file;
  }

  it('deletes the full-size copy of a photo once it is compressed', async () => {
    const original = createCachedFile('ImagePicker');
    setPickedImage({ width: 900, height: 900 });
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: original.uri }] });

    await filePicker.pickPhoto();

    expect(original.exists).toBe(false);
  });

  it.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator'])(
    'deletes the copies that %s leaves in the cache',
    (directoryName) => {
      const copy = createCachedFile(directoryName);

      filePicker.deleteAllCopies();

      expect(copy.exists).toBe(false);
    },
  );

  it('resolves to undefined when cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile(['application/pdf'])).toBeUndefined();
  });

  it('reports a denied camera permission', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(filePicker.takePhoto()).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('an upload', () => {
  const NodeFormData = FormData;
  afterEach(() => {
    globalThis.FormData = NodeFormData;
    delete globalThis.XMLHttpRequest;
  });

  function startEndlessUpload() {
    const send = jest.fn(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const result = uploadFile(buildPickedFile(), { maxMegabytes: 10 }, send);
    return { result, request: send.mock.calls[0][0] };
  }

  /** Returns the XMLHttpRequest that axios hands to React Native. */
  async function uploadPdfThroughAxios() {
    const request = {
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      upload: { addEventListener: jest.fn() },
    };
    globalThis.FormData = NativeFormData;
    globalThis.XMLHttpRequest = jest.fn(() => request);
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///cdc.pdf', name: 'cdc.pdf', mimeType: 'application/pdf' }],
    });
    const file = await filePicker.pickFile(['application/pdf']);
    const body = { type: 'cdc', expiresOn: undefined, file: file.formPart };

    // axios reads both globals once, when it loads.
    jest.isolateModules(() => {
      const { uploadDocument } = jest.requireActual('@/services/api/generated');
      void uploadFile(file, { maxMegabytes: 10 }, (options) =>
        uploadDocument({ ...options, body }),
      );
    });
    await jest.advanceTimersByTimeAsync(0);
    return request;
  }

  it("gives React Native's FormData a file part, not a string", async () => {
    const request = await uploadPdfThroughAxios();

    expect(request.send.mock.lastCall[0].getParts()).toMatchObject([
      { fieldName: 'type', string: 'cdc' },
      { fieldName: 'file', uri: 'file:///cdc.pdf', headers: { 'content-type': 'application/pdf' } },
    ]);
  });

  it('sets no Content-Type, so that the phone adds its own with the boundary', async () => {
    const request = await uploadPdfThroughAxios();

    expect(request.setRequestHeader.mock.calls.map(([name]) => name)).toEqual(['Accept']);
  });

  it('accepts exactly 10,485,760 bytes', async () => {
    const file = buildPickedFile({ size: 10_485_760 });

    expect(await uploadFile(file, { maxMegabytes: 10 }, async () => 'sent')).toBe('sent');
  });

  it('is not cut off while it makes progress', async () => {
    const { request } = startEndlessUpload();

    for (const progress of [0.2, 0.4, 0.6, 0.8]) {
      await jest.advanceTimersByTimeAsync(45_000);
      request.onUploadProgress({ progress });
    }

    expect([request.timeout, request.signal.aborted]).toEqual([0, false]);
  });

  it('times out after 60 seconds without progress', async () => {
    const { result } = startEndlessUpload();

    jest.advanceTimersByTime(60_000);

    await expect(result).rejects.toMatchObject({ code: 'timeout' });
  });
});
