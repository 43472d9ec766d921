import { screen } from '@testing-library/react-native';
import { pickDate, pressButton, pressControl, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment, buildQuote } from '@/dev/testing/fixtures/booking';
import { buildStudent, buildStudentRecord } from '@/dev/testing/fixtures/frontDesk';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildIssuedCertificate } from '@/dev/testing/fixtures/records';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function openAsAdmin(path, recordOverrides) {
  backend.setResponse('getStudentRecord', buildStudentRecord(recordOverrides));
  return renderApp(path, { user: buildAdmin() });
}

it('labels an unverified contact in search results', async () => {
  backend.setResponse(
    'searchStudents',
    buildPage([buildStudent({ mobile: '+919123456789', mobileStatus: 'unverified' })]),
  );
  await openAsAdmin('/admin/students');

  await typeText('Search students', '9123456789');

  expect(await screen.findByText(/\+91 91234 56789 \(unverified\)/)).toBeOnTheScreen();
});

it("opens a new walk-in's page after saving", async () => {
  backend.setResponse('createStudent', buildStudent());
  await openAsAdmin('/admin/students/new');

  await typeText('Full name', 'Arjun Nair');
  await pickDate('Date of birth', '1996-04-12');
  await typeText('Mobile number', '9123456789');
  await pressButton('Save student');

  expect(await screen.findByRole('button', { name: 'Book a seat' })).toBeOnTheScreen();
});

it.each([
  ['nilesh koli', 'Full name', 'Nilesh Koli'],
  ['90000 00777', 'Mobile number', '90000 00777'],
  ['koli@example.com', 'Email address (optional)', 'koli@example.com'],
  ['18NM1234', 'Full name', ''],
])('after a search for %s, starts a walk-in with %s "%s"', async (search, label, expectedValue) => {
  backend.setResponse('searchStudents', buildPage([]));
  await openAsAdmin('/admin/students');
  await typeText('Search students', search);
  await screen.findByText('No one matches');

  await pressButton('Add a walk-in');

  expect(await screen.findByLabelText(label)).toHaveDisplayValue(expectedValue);
});

it.each([
  ['WhatsApp', 'https://wa.me/919123456789'],
  ['Call', 'tel:+919123456789'],
])("opens %s from the student's page", async (label, expectedUrl) => {
  const device = await openAsAdmin('/admin/students/user-1', {
    student: buildStudent({ mobile: '+919123456789' }),
  });

  await pressButton(label);

  expect(device.sharing.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('opens the history of that student alone', async () => {
  backend.setResponse('listAuditEvents', buildPage([]));
  await openAsAdmin('/admin/students/user-1');

  await pressButton('History');
  await screen.findByText('No history yet');

  expect(backend.getRequests('listAuditEvents')[0].query).toMatchObject({
    subjectUserId: 'user-1',
  });
});

it("marks a certificate collected from the student's page", async () => {
  const certificate = buildIssuedCertificate();
  backend.setResponse('changeCertificateStatus', certificate);
  await openAsAdmin('/admin/students/user-1', { certificates: [certificate] });
  await pressControl('tab', 'Certificates');
  await pressButton(/Issued/);

  await pressControl('radio', 'Collected');
  await pressButton('Save status');

  expect(backend.getRequests('changeCertificateStatus')[0].body).toEqual({ status: 'collected' });
});

it('offers no cancellation once the certificate is issued', async () => {
  await openAsAdmin('/admin/students/user-1', {
    enrolments: [buildEnrolment({ id: 'certified' }), buildEnrolment({ id: 'uncertified' })],
    certificates: [buildIssuedCertificate({ enrolmentId: 'certified' })],
  });

  expect(await screen.findAllByRole('button', { name: 'Cancel booking' })).toHaveLength(1);
});

it("shows the server's objection to a cancellation policy", async () => {
  backend.setResponse('getCancellationPolicy', buildQuote().cancellationPolicy);
  backend.setError('updateCancellationPolicy', 400, {
    code: 'invalid_input',
    message: 'Invalid',
    fieldErrors: { tiers: 'One step must start at 0 days' },
  });
  await openAsAdmin('/admin/cancellation-policy');

  await pressButton('Remove step 3');
  await pressButton('Save policy');

  expect(await screen.findByText('One step must start at 0 days')).toBeOnTheScreen();
});
