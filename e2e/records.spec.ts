import {
  chooseFile,
  enterCode,
  getButton,
  getLabel,
  getText,
  pressButton,
  readOpenPdf,
} from './support/actions';
import { expect, test } from './support/fixtures';

function buildPdf(byteCount = 1000) {
  return Buffer.from(`${'%PDF-1.4\n'.padEnd(byteCount - 5)}%%EOF`);
}

function choosePdf(page, buttonName, buffer = buildPdf()) {
  return chooseFile(page, buttonName, { name: 'scan.pdf', mimeType: 'application/pdf', buffer });
}

async function issueCertificate(adminPage) {
  await pressButton(adminPage, /Arjun Nair/);
  await adminPage.getByRole('radio', { name: 'Issued' }).click();
  await pressButton(adminPage, 'Save status');
}

async function openFinishedBatch({ server, openApp }, paymentOption = 'full') {
  const student = await server.createUser();
  const batch = await server.createBatch({ startDate: await server.getDateAfter(2) });
  await server.createPaidBooking(student, batch, paymentOption);
  await server.advanceClock(2 * 86_400);
  const admin = await server.createUser({ role: 'admin' });
  return { student, adminPage: await openApp(`/admin/certificates/${batch.id}`, admin) };
}

test('acceptance check 6: a 12 MB PDF is refused with the size message', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/profile', await server.createUser());
  await page.getByRole('tab', { name: 'Documents' }).click();
  await getText(page, 'Passport').click();

  await choosePdf(page, 'Choose a file', buildPdf(12 * 1024 * 1024));

  await expect(getText(page, 'File too large (max 10 MB)')).toBeVisible();
});

test('acceptance check 7: a rejected document shows its reason and can be replaced', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    '/documents/passport',
    await server.createUser({ fullName: 'Kabir Sethi' }),
  );
  await choosePdf(page, 'Choose a file');
  await getText(page, 'Pending').waitFor();

  const adminPage = await openApp('/admin/documents', await server.createUser({ role: 'admin' }));
  await pressButton(adminPage, /Kabir Sethi/);
  await pressButton(adminPage, 'Reject');
  await getLabel(adminPage, 'Reason').fill('The photo page is missing');
  await pressButton(adminPage, 'Reject and notify');
  await getText(adminPage, 'Document rejected').waitFor();

  await page.reload();
  await expect(getText(page, 'Rejected')).toBeVisible();
  await expect(getText(page, 'The photo page is missing')).toBeVisible();
  await pressButton(page, 'Delete rejected file');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Rejected')).toBeHidden();
  await choosePdf(page, 'Choose a file');
  await expect(getText(page, 'Pending')).toBeVisible();
});

test('a photographed document zooms with two fingers', async ({ server, openApp }) => {
  const page = await openApp('/documents/passport', await server.createUser(), { hasTouch: true });
  await chooseFile(page, 'Choose a file', 'assets/icon.png');
  await pressButton(page, /^Photo/);
  const image = page.getByRole('img', { name: 'Uploaded document' });
  const getWidth = async () => (await image.boundingBox()).width;
  await expect.poll(getWidth).toBeCloseTo(390);

  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 450,
    scaleFactor: 3,
    gestureSourceType: 'touch',
  });

  await expect.poll(getWidth).toBeGreaterThan(600);
});

test('a student cancels an upload that is under way', async ({ server, openApp }) => {
  const page = await openApp('/documents/passport', await server.createUser());
  await page.route(`${server.url}/documents`, async (route) => {
    if (route.request().method() !== 'POST') {
      await route.continue();
    }
  });
  await choosePdf(page, 'Choose a file');

  await pressButton(page, 'Cancel upload');

  await expect(getButton(page, 'Choose a file')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('acceptance check 10: a balance blocks the certificate', async ({ server, openApp }) => {
  const { adminPage } = await openFinishedBatch({ server, openApp }, 'minimum');

  await issueCertificate(adminPage);

  await expect(getText(adminPage, 'Fee balance outstanding')).toBeVisible();
});

test('a student opens the certificate that the office issued', async ({ server, openApp }) => {
  const { student, adminPage } = await openFinishedBatch({ server, openApp });
  await issueCertificate(adminPage);
  await getText(adminPage, 'Status saved').waitFor();

  const page = await openApp('/profile?section=certificates', student);
  await pressButton(page, /^View PDF/);

  expect(await readOpenPdf(page)).toContain('Arjun Nair has completed the course');
});

test('an admin attaches an official certificate', async ({ server, openApp }) => {
  const { adminPage } = await openFinishedBatch({ server, openApp });
  await pressButton(adminPage, /Arjun Nair/);
  await pressButton(adminPage, 'Attach official PDF');

  await choosePdf(adminPage, 'PDF: Choose');
  await getLabel(adminPage, 'Certificate number').fill('DGS-4417');
  await pressButton(adminPage, 'Attach and issue');

  await expect(getButton(adminPage, /Arjun Nair/)).toHaveText(/DGS-4417.*Issued/);
});

test('a student changes their email address by code', async ({ server, openApp }) => {
  const page = await openApp('/settings', await server.createUser());
  await pressButton(page, /Email address/);

  await enterCode(page, server, 'changed-address@example.com');

  await expect(getText(page, 'changed-address@example.com')).toBeVisible();
});

test('a student is signed out once the office has erased the account', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/settings', await server.createUser({ fullName: 'Dev Malhotra' }));
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Request deletion');
  await getButton(page, 'Withdraw request').waitFor();

  const adminPage = await openApp('/admin/deletions', await server.createUser({ role: 'admin' }));
  await pressButton(adminPage, 'Erase account of Dev Malhotra');
  await pressButton(adminPage, 'Erase for good');
  await getText(adminPage, 'Account erased').waitFor();

  await page.reload();
  await expect(getButton(page, 'Send code')).toBeVisible();
});
