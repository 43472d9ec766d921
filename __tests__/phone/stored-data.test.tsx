import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressControl } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildEnrolment } from '@/dev/testing/fixtures/booking';
import { buildCourseSummary } from '@/dev/testing/fixtures/catalogue';
import { buildAttempt, buildStudentTest } from '@/dev/testing/fixtures/learning';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildChecklistItem, buildDocument, buildPickedFile } from '@/dev/testing/fixtures/records';
import { buildAdmin, buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';

it.each(['/payments/payment-1/receipt', '/certificates/enrolment-1'])(
  "removes %s from an admin's phone when its screen closes",
  async (path) => {
    const device = await renderApp(path, { user: buildAdmin() });
    await screen.findByText(/^PDF file:/);

    await pressButton('Back');

    expect([...device.cachedPaths]).toEqual([]);
  },
);

it('removes an export at the next start', async () => {
  const device = await renderApp('/settings', { user: buildUser() });
  await pressButton(/my data/);
  const sharedFileCount = device.cachedPaths.size;

  await restartApp('/', device);

  expect([sharedFileCount, device.cachedPaths.size]).toEqual([1, 0]);
});

describe("the app's copy of a picked file", () => {
  async function uploadAndLeave(file) {
    backend.setResponse('getDocumentChecklist', buildPage([buildChecklistItem()]));
    const device = await renderApp('/documents/passport', { user: buildUser() });
    device.filePicker.pickFile.mockResolvedValue(file);
    await pressButton('Choose a file');
    await pressButton('Back');
    return device;
  }

  it('is deleted once it is uploaded and its screen has closed', async () => {
    backend.setResponse('uploadDocument', buildDocument());
    const file = buildPickedFile();

    const device = await uploadAndLeave(file);

    expect(device.filePicker.deleteCopy).toHaveBeenCalledWith(file);
  });

  it('is kept while its upload continues', async () => {
    backend.setResponse('uploadDocument', () => new Promise(() => undefined));

    const device = await uploadAndLeave(buildPickedFile());

    expect(device.filePicker.deleteCopy).not.toHaveBeenCalled();
  });

  it('is deleted on sign-out', async () => {
    backend.setResponse('signOut');
    const device = await renderApp('/settings', { user: buildUser() });
    device.filePicker.deleteAllCopies.mockClear();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(device.filePicker.deleteAllCopies).toHaveBeenCalled();
  });
});

describe('a query cache of over 2 MB', () => {
  async function cacheLargeCatalogue() {
    backend.setResponse(
      'listCourses',
      buildPage([buildCourseSummary({ id: 'क'.repeat(700_000) })]),
    );
    backend.setResponse('listEnrolments', buildPage([buildEnrolment()]));
    const device = await renderApp('/profile', { user: buildUser() });
    await pressControl('tab', 'Courses');
    await advanceTime(2000);
    return device;
  }

  it('is stored in a row that Android can read', async () => {
    await cacheLargeCatalogue();

    expect(Buffer.byteLength(await AsyncStorage.getItem('query-cache'))).toBeLessThan(2_000_000);
  });

  it('keeps the responses that fit', async () => {
    const device = await cacheLargeCatalogue();
    device.setOnline(false);

    await restartApp('/profile', device);

    expect(await screen.findByText('Advanced Fire Fighting')).toBeOnTheScreen();
  });
});

describe('an attempt whose questions take over 2 MB', () => {
  async function startLargeAttempt() {
    const questions = Array.from({ length: 450 }, (_, questionIndex) => ({
      questionIndex,
      text: 'क'.repeat(2000),
      options: ['Water', 'Foam'],
    }));
    backend.setResponse('getTest', buildStudentTest());
    backend.setResponse(
      'startAttempt',
      buildAttempt({ questions, answers: questions.map(() => null) }),
    );
    const device = await renderApp('/tests/test-1', { user: buildUser() });
    await pressButton('Start');
    return device;
  }

  it('is stored in rows that Android can read', async () => {
    await startLargeAttempt();

    const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(Math.max(...rows.map(([, text]) => Buffer.byteLength(text)))).toBeLessThan(2_000_000);
  });

  it('resumes offline after a restart', async () => {
    const device = await startLargeAttempt();
    device.setOnline(false);

    await restartApp('/tests/test-1', device);

    expect(await screen.findByText('Question 1 of 450')).toBeOnTheScreen();
  });
});
