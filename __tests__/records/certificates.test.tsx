import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildPage } from '@/dev/testing/fixtures/page';
import {
  buildCertificate,
  buildIssuedCertificate,
  buildPickedFile,
} from '@/dev/testing/fixtures/records';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';

describe('a student', () => {
  function openCertificates(certificate) {
    backend.setResponse('listCertificates', buildPage([certificate]));
    return renderApp('/profile?section=certificates', { user: buildUser() });
  }

  it('sees that a balance holds the certificate up', async () => {
    await openCertificates(buildCertificate({ balance: 700_000 }));

    expect(await screen.findByText(/until you pay the balance of ₹7,000/)).toBeOnTheScreen();
  });

  it('sees when an issued certificate expires', async () => {
    await openCertificates(buildIssuedCertificate({ expiresOn: '2032-03-01' }));

    expect(await screen.findByLabelText('Valid until: 1 Mar 2032')).toBeOnTheScreen();
  });

  it('goes from an expiring certificate to its refresher course', async () => {
    await openCertificates(
      buildIssuedCertificate({ validity: 'expiring', renewalCourseId: 'course-2' }),
    );

    await pressButton('Renew');

    expect(backend.getRequests('getCourse')[0].path).toBe('/courses/course-2');
  });

  it('shares a certificate offline once it has been opened', async () => {
    const device = await openCertificates(buildIssuedCertificate());
    await pressButton('View PDF of AFF certificate');
    device.setOnline(false);
    await restartApp('/profile?section=certificates', device);

    await pressButton('View PDF of AFF certificate');
    await pressButton('Share');

    expect(device.sharing.shareFile).toHaveBeenCalledWith(
      'file:///certificates/enrolment-1/pdf',
      'application/pdf',
    );
  });
});

describe('an admin', () => {
  function openBatch(certificate = buildCertificate()) {
    backend.setResponse('listBatchCertificates', buildPage([certificate]));
    return renderApp('/admin/certificates/batch-1', { user: buildAdmin() });
  }

  it('acceptance check 10: issuing is blocked with "Fee balance outstanding"', async () => {
    backend.setError('changeCertificateStatus', 422, {
      code: 'balance_outstanding',
      message: 'Fee balance outstanding',
    });
    await openBatch(buildCertificate({ balance: 700_000 }));
    await pressButton(/Arjun Nair/);

    await pressControl('radio', 'Issued');
    await pressButton('Save status');

    expect(await screen.findByText('Fee balance outstanding')).toBeOnTheScreen();
  });

  it('is warned before withdrawing an issued certificate', async () => {
    await openBatch(buildIssuedCertificate());
    await pressButton(/Arjun Nair/);

    await pressControl('radio', 'In preparation');

    expect(screen.getByText(/its QR code stops working/)).toBeOnTheScreen();
  });

  it('sees who was skipped in a change to the whole batch', async () => {
    backend.setResponse('advanceBatchCertificates', {
      changedCount: 1,
      skipped: [{ enrolmentId: 'enrolment-2', studentName: 'Tenzin', reason: 'Already issued' }],
    });
    await openBatch();

    await pressButton('Update whole batch');
    await pressButton('Apply to all');

    expect(await screen.findByText('Tenzin')).toBeOnTheScreen();
    expect(screen.getByText('Already issued')).toBeOnTheScreen();
  });

  it('attaches the official PDF with its number', async () => {
    backend.setResponse('attachCertificate');
    const device = await openBatch();
    device.filePicker.pickFile.mockResolvedValue(buildPickedFile());
    await pressButton(/Arjun Nair/);
    await pressButton('Attach official PDF');

    await pressButton('PDF: Choose');
    await typeText('Certificate number', 'DGS-4417');
    await pressButton('Attach and issue');

    expect(backend.getRequests('attachCertificate')[0].body.get('certNo')).toBe('DGS-4417');
  });

  it('is asked for the PDF when none is chosen', async () => {
    await openBatch();
    await pressButton(/Arjun Nair/);
    await pressButton('Attach official PDF');

    await pressButton('Attach and issue');

    expect(await screen.findByText('Choose the PDF')).toBeOnTheScreen();
  });
});
