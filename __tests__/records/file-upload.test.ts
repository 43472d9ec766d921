import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { buildPickedFile } from '@/dev/testing/fixtures/records';
import { uploadFile } from '@/services/api/upload';
import { filePicker } from '@/services/device/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1000 })) }));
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
  });

  function startEndlessUpload() {
    const send = jest.fn(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const result = uploadFile(buildPickedFile(), { maxMegabytes: 10 }, send);
    return { result, request: send.mock.calls[0][0] };
  }

  it("gives React Native's FormData a file part, not a string", async () => {
    globalThis.FormData = NativeFormData;
    // axios reads the global FormData once, when it loads.
    let api;
    jest.isolateModules(() => {
      api = jest.requireActual('@/services/api/generated');
    });
    const adapter = jest.fn(async () => ({ status: 200, data: {} }));
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///cdc.pdf', name: 'cdc.pdf', mimeType: 'application/pdf' }],
    });
    const file = await filePicker.pickFile(['application/pdf']);
    const body = { type: 'cdc', expiresOn: undefined, file: file.formPart };

    await uploadFile(file, { maxMegabytes: 10 }, (options) =>
      api.uploadDocument({ ...options, adapter, body }),
    );

    expect(adapter.mock.calls[0][0].data.getParts()).toMatchObject([
      { fieldName: 'type', string: 'cdc' },
      { fieldName: 'file', uri: 'file:///cdc.pdf', headers: { 'content-type': 'application/pdf' } },
    ]);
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
