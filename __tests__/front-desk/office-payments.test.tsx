import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressControl,
  selectOption,
  typeText,
} from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment, buildQuote, buildSucceededPayment } from '@/dev/testing/fixtures/booking';
import { buildBatch, buildCourseSummary } from '@/dev/testing/fixtures/catalogue';
import { buildStudentRecord } from '@/dev/testing/fixtures/frontDesk';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildAdmin } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

function openAsAdmin(path, recordOverrides) {
  backend.setResponse('getStudentRecord', buildStudentRecord(recordOverrides));
  return renderApp(path, { user: buildAdmin() });
}

describe('office booking', () => {
  beforeEach(async () => {
    backend.setResponse(
      'listCourses',
      buildPage([buildCourseSummary(), buildCourseSummary({ id: 'course-2' })]),
    );
    backend.setResponse('listManagedBatches', buildPage([buildBatch()]));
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

it('offers the office a running batch, but not an ended or a cancelled one', async () => {
  jest.setSystemTime(new Date('2027-02-01T04:30:00Z'));
  backend.setResponse('listCourses', buildPage([buildCourseSummary()]));
  backend.setResponse(
    'listManagedBatches',
    buildPage([
      buildBatch({ id: 'cancelled', status: 'cancelled' }),
      buildBatch({ id: 'running', startDate: '2027-02-01', endDate: '2027-02-05' }),
      buildBatch({ id: 'ended', startDate: '2027-01-27', endDate: '2027-01-31' }),
    ]),
  );
  await openAsAdmin('/admin/students/user-1/book');

  await selectOption('Course', 'course-1');

  expect(await screen.findByRole('radio')).toHaveTextContent(/1 Feb – 5 Feb 2027.*Started/);
});

it('records part of the only balance, paid by UPI', async () => {
  backend.setResponse('recordOfficePayment', buildSucceededPayment());
  await openAsAdmin('/admin/students/user-1/payment', { enrolments: [buildEnrolment()] });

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
  await advanceTime(1000);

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
