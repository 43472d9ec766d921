import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { advanceTime, pickDate, pressButton, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildChecklistItem, buildDocument, buildPickedFile } from '@/dev/testing/fixtures/records';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';
import { AppError } from '@/services/errors';

function setPassport(overrides = {}) {
  backend.setResponse('getDocumentChecklist', buildPage([buildChecklistItem(overrides)]));
}

describe('a student', () => {
  beforeEach(() => {
    setPassport();
    backend.setResponse('uploadDocument', buildDocument());
  });

  async function openPassport(file = buildPickedFile()) {
    const device = await renderApp('/profile?section=documents', { user: buildUser() });
    device.filePicker.pickFile.mockResolvedValue(file);
    await pressButton(/Passport/);
    return device;
  }

  it('acceptance check 6: a 12 MB PDF is refused with the size message', async () => {
    await openPassport(buildPickedFile({ size: 12 * 1024 * 1024 }));

    await pressButton('Choose a file');

    expect(await screen.findByText('File too large (max 10 MB)')).toBeOnTheScreen();
    expect(backend.getRequests('uploadDocument')).toEqual([]);
  });

  it('acceptance check 7: a rejected document shows its reason and can be replaced', async () => {
    const rejection = { status: 'rejected', rejectReason: 'The photo is blurred' };
    setPassport({ ...rejection, documents: [buildDocument(rejection)] });
    backend.setResponse('deleteDocument');
    await openPassport();
    expect(await screen.findByText('The photo is blurred')).toBeOnTheScreen();

    await pressButton('Delete rejected file');
    setPassport();
    await pressButton('Delete');
    await screen.findByText('File deleted');
    setPassport({ status: 'pending', documents: [buildDocument()] });
    await pressButton('Choose a file');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(backend.getRequests('uploadDocument')).toHaveLength(1);
  });

  it('sends the expiry date with the file', async () => {
    await openPassport();

    await pickDate('Expiry date (optional)', '2031-03-01');
    await pressButton('Choose a file');

    expect(backend.getRequests('uploadDocument')[0].body.get('expiresOn')).toBe('2031-03-01');
  });

  it('retries a failed upload without picking the file again', async () => {
    backend.setError('uploadDocument', 503, { code: 'service_unavailable', message: 'Try again.' });
    const device = await openPassport();
    await pressButton('Choose a file');
    backend.setResponse('uploadDocument', buildDocument());

    await pressButton('Retry upload');

    expect(await screen.findByText('Sent to the office for review')).toBeOnTheScreen();
    expect(device.filePicker.pickFile).toHaveBeenCalledTimes(1);
  });

  it('is told of an upload that fails after leaving the screen', async () => {
    backend.setTimeout('uploadDocument');
    await openPassport();
    await pressButton('Choose a file');

    await pressButton('Back');
    await advanceTime(15_000);

    expect(await screen.findByText(/The file was not uploaded/)).toBeOnTheScreen();
  });

  it("is offered the phone's Settings when the camera is denied", async () => {
    const device = await openPassport();
    device.filePicker.takePhoto.mockRejectedValue(new AppError('permission_denied', 'Allow it.'));
    await pressButton('Take a photo');

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('cannot upload while offline', async () => {
    const device = await openPassport();

    device.setOnline(false);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});

describe('an admin', () => {
  async function openReview(overrides = {}) {
    backend.setResponse('listPendingDocuments', buildPage([buildDocument()]));
    backend.setResponse('getDocumentReview', buildDocument(overrides));
    backend.setResponse('approveDocument');
    backend.setResponse('rejectDocument');
    const device = await renderApp('/admin/documents', { user: buildAdmin() });
    await pressButton(/Arjun Nair/);
    await screen.findByText(/^PDF file:/);
    return device;
  }

  it('acceptance check 7: a rejection is sent with its reason', async () => {
    await openReview();

    await pressButton('Reject');
    await typeText('Reason', 'The photo is blurred');
    await pressButton('Reject and notify');

    expect(backend.getRequests('rejectDocument')[0].body).toEqual({
      reason: 'The photo is blurred',
    });
  });

  it('cannot reject without a reason', async () => {
    await openReview();

    await pressButton('Reject');
    await pressButton('Reject and notify');

    expect(await screen.findByText('Tell the student what to fix')).toBeOnTheScreen();
  });

  it('keeps no copy of the document after approving it', async () => {
    const device = await openReview();

    await pressButton('Approve');
    await screen.findByText('Document approved');

    expect([...device.cachedPaths]).toEqual([]);
  });

  it('keeps no copy of the document while the app is in the background', async () => {
    const device = await openReview();

    act(() => focusManager.setFocused(false));
    await advanceTime(0);
    const backgroundFileCount = device.cachedPaths.size;
    act(() => focusManager.setFocused(true));
    await screen.findByText(/^PDF file:/);

    expect([backgroundFileCount, device.cachedPaths.size]).toEqual([0, 1]);
  });

  it('sees the outcome of a document that is already reviewed', async () => {
    await openReview({ status: 'approved', reviewedAt: '2027-01-30T04:30:00.000Z' });

    expect(screen.getByText('Approved on 30 Jan 2027')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});
