import { screen } from '@testing-library/react-native';
import { pickDate, pressButton, pressControl, selectOption, typeText } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment, buildQuote, buildSucceededPayment } from '@/dev/testing/fixtures/booking';
import { buildCourseDetail, buildCourseSummary } from '@/dev/testing/fixtures/catalogue';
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

describe('office booking', () => {
  beforeEach(async () => {
    backend.setResponse(
      'listCourses',
      buildPage([buildCourseSummary(), buildCourseSummary({ id: 'course-2' })]),
    );
    backend.setResponse('getCourse', buildCourseDetail());
    backend.setResponse('getOfficeQuote', buildQuote({ grossFee: 1_000_000 }));
    backend.setResponse('bookAtOffice', buildEnrolment());
    await openAsAdmin('/admin/students/user-1/book');
    await selectOption('Course', 'course-1');
    await pressControl('radio', /1 Mar/);
    await screen.findByLabelText('Fee: ₹10,000');
  });

  it.each([
    ['Cash', { method: 'cash', amount: 1_000_000 }],
    ['No payment yet', undefined],
  ])('with %s sends the payment %j', async (method, expectedPayment) => {
    await pressControl('radio', method);
    await pressButton('Confirm booking');

    expect(backend.getRequests('bookAtOffice')[0].body.payment).toEqual(expectedPayment);
  });

  it('shows the receipt number once it is paid', async () => {
    backend.setResponse('getPayment', buildSucceededPayment({ receiptNo: 'RC/26-27/000123' }));

    await pressButton('Confirm booking');

    expect(await screen.findByText('RC/26-27/000123')).toBeOnTheScreen();
  });

  it('charges the fee that the server quotes for a concession', async () => {
    backend.setResponse('getOfficeQuote', buildQuote({ grossFee: 1_000_000, discount: 50_000 }));

    await typeText('Concession (optional)', '500');
    await typeText('Reason for the concession', 'Alumnus');
    await screen.findByLabelText('Fee: ₹9,500');
    await pressButton('Confirm booking');

    expect(backend.getRequests('bookAtOffice')[0].body).toMatchObject({
      concession: 50_000,
      expectedNetFee: 950_000,
    });
  });

  it('forgets the batch when the course changes', async () => {
    await selectOption('Course', 'course-2');
    await pressButton('Confirm booking');

    expect(await screen.findByText('Choose a batch')).toBeOnTheScreen();
  });
});

it('records part of a balance paid by UPI', async () => {
  backend.setResponse('recordOfficePayment', buildSucceededPayment());
  await openAsAdmin('/admin/students/user-1/payment', { enrolments: [buildEnrolment()] });

  await pressControl('radio', /AFF of 1 Mar 2027/);
  await pressControl('radio', 'UPI');
  await typeText('Part payment (optional)', '2000');
  await typeText('Reference', '7022144');
  await pressButton('Issue receipt');

  expect(backend.getRequests('recordOfficePayment')[0].body.payment).toEqual({
    method: 'upi',
    amount: 200_000,
    reference: '7022144',
  });
});

it('collects a balance from its enrolment and shares the receipt', async () => {
  backend.setResponse('recordOfficePayment', buildSucceededPayment());
  backend.setResponse('getPayment', buildSucceededPayment());
  const device = await openAsAdmin('/admin/students/user-1', {
    enrolments: [buildEnrolment({ balance: 700_000 })],
  });

  await pressButton('Collect ₹7,000');
  await pressButton('Issue receipt');
  await pressButton('Share or print');

  expect(device.sharing.shareFile).toHaveBeenCalledWith(
    'file:///payments/payment-1/receipt',
    'application/pdf',
  );
});

it('voids a cash payment with a reason', async () => {
  backend.setResponse('voidPayment');
  await openAsAdmin('/admin/students/user-1', {
    payments: [buildSucceededPayment({ method: 'cash' })],
  });

  await pressControl('tab', 'Payments');
  await pressButton('Void RC/26-27/000123');
  await typeText('Reason', 'Wrong student');
  await pressButton('Void payment');

  expect(backend.getRequests('voidPayment')[0].body).toEqual({ reason: 'Wrong student' });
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
