import { chooseCsvFile, getLabel, getText, pressButton, typeCode } from '../support/actions';
import { test } from '../support/fixtures';
import { findSeedIds, signInSeedUser } from '../support/seed';
import { MatrixInspector } from './matrix';
import { LONG_NAME } from './screens';

const LONG_COURSE = {
  name: 'Refresher and Updating Training for Proficiency in Survival Craft and Rescue Boats',
};

test('the steps of sign-up', async ({ server, openApp }) => {
  const email = 'venkatasatyanarayanamurthy.chodipilli@example.com';
  const page = await openApp('/sign-in');
  const inspector = new MatrixInspector(page);

  await page.getByRole('textbox').fill(email);
  await pressButton(page, 'Send code');
  await getLabel(page, 'Six-digit code').waitFor();
  await inspector.checkAllAppearances('flow code');

  await typeCode(page, server, email);
  await pressButton(page, 'Create account');
  await inspector.checkAllAppearances('flow sign-up with errors');
});

test('a payment that is pending and then fails', async ({ server, openApp }) => {
  const user = await server.createUser({ fullName: LONG_NAME });
  const batch = await server.createBatch({ course: LONG_COURSE, fee: 12_500_050 });
  const { payment } = await server.createHold(user, batch);
  const page = await openApp(`/payments/${payment.id}`, user);
  const inspector = new MatrixInspector(page);
  await inspector.checkAllAppearances('flow payment pending');

  await server.completeOrder(payment, 'failure');
  await getText(page, 'Payment failed').waitFor();
  await inspector.checkAllAppearances('flow payment failed');
});

test('an enrolment that is too near its start to transfer', async ({ server, openApp }) => {
  const user = await server.createUser();
  const batch = await server.createBatch({
    course: LONG_COURSE,
    startDate: await server.getDateAfter(2),
  });
  const { enrolment } = await server.createPaidBooking(user, batch);
  const page = await openApp(`/enrolments/${enrolment.id}`, user);

  await new MatrixInspector(page).checkAllAppearances('flow late change');
});

test('a test attempt', async ({ server, openApp }) => {
  const { openTestId } = await findSeedIds(server);
  const page = await openApp(`/tests/${openTestId}`, await signInSeedUser(server, 'student'));
  const inspector = new MatrixInspector(page);

  await pressButton(page, 'Start');
  await page.getByRole('radio').first().click();
  await getText(page, 'Saved').waitFor();
  await inspector.checkAllAppearances('flow attempt');

  await page.context().setOffline(true);
  await pressButton(page, 'Questions');
  await inspector.checkAllAppearances('flow attempt navigator');

  await pressButton(page, 'Close');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Yes, submit');
  await inspector.checkAllAppearances('flow attempt waiting');
});

test('an office booking', async ({ server, openApp }) => {
  const student = await server.createUser({ fullName: LONG_NAME });
  const batch = await server.createBatch({ course: LONG_COURSE, fee: 12_500_050 });
  const page = await openApp(
    `/admin/students/${student.id}/book`,
    await signInSeedUser(server, 'admin'),
  );
  const inspector = new MatrixInspector(page);

  await getLabel(page, 'Course').selectOption(batch.courseId);
  await page.getByRole('radio').click();
  await getText(page, 'Cash').waitFor();
  await inspector.checkAllAppearances('flow office booking');

  await pressButton(page, 'Confirm booking');
  await getText(page, 'Receipt issued').waitFor();
  await inspector.checkAllAppearances('flow office receipt');

  await inspector.openScreen('/admin/reports/collection');
  await inspector.checkAllAppearances('flow office collection');
});

test('the preview of a batch import', async ({ server, openApp }) => {
  const header = 'Course code,Start date,End date,Fee,Seats';
  const date = await server.getDateAfter(200);
  const page = await openApp('/admin/import?kind=batches', await signInSeedUser(server, 'admin'));
  const inspector = new MatrixInspector(page);

  await chooseCsvFile(page, 'Choose a file', [header, `AFF,${date},soon,8000,24`]);
  await getText(page, /Cannot read "soon"/).waitFor();
  await inspector.checkAllAppearances('flow batch import errors');

  await chooseCsvFile(page, 'Choose another file', [header, `AFF,${date},${date},8000,24`]);
  await getText(page, 'Import 1 row').waitFor();
  await inspector.checkAllAppearances('flow batch import');
});

test('the preview of a question import', async ({ server, openApp }) => {
  const lines = [
    'Question,Option A,Option B,Answer',
    'Port light?,Red,Green,A',
    'Stern light?,White,Red,',
  ];
  const page = await openApp('/faculty/tests/new', await signInSeedUser(server, 'faculty'));
  await pressButton(page, 'Next: questions');
  await pressButton(page, 'Import');
  await chooseCsvFile(page, 'Choose a file', lines);
  await pressButton(page, 'Add 1 question');
  await pressButton(page, 'Import');
  await chooseCsvFile(page, 'Choose a file', lines);
  await getText(page, 'Problems (1)').waitFor();

  await new MatrixInspector(page).checkAllAppearances('flow question import');
});
