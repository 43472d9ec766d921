import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { advanceTime, pressButton, pressControl } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildAttempt, buildStudentTest } from '@/dev/testing/fixtures/learning';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';

const MINUTE_MS = 60_000;
const GRADED_ATTEMPT = buildAttempt({
  submittedAt: '2027-02-01T04:35:00.000Z',
  correctCount: 3,
  scorePercent: 60,
  passed: true,
});
const SUBMITTED_TEST = buildStudentTest({ state: 'submitted', attempt: GRADED_ATTEMPT });

function acceptSaves(overrides = {}) {
  backend.setResponse('saveAnswers', async ({ body }) =>
    buildAttempt({ ...body, serverTime: new Date().toISOString(), ...overrides }),
  );
}

beforeEach(() => {
  backend.setResponse('getTest', buildStudentTest());
  backend.setResponse('startAttempt', buildAttempt());
  acceptSaves();
  backend.setResponse('submitAttempt', async () => {
    backend.setResponse('getTest', SUBMITTED_TEST);
    return GRADED_ATTEMPT;
  });
});

async function startTest() {
  const device = await renderApp('/tests/test-1', { user: buildUser() });
  await pressButton('Start');
  await screen.findByText('Question 1 of 5');
  return device;
}

async function answerQuestions(count) {
  for (let index = 0; index < count; index += 1) {
    await pressControl('radio', 'B. Foam');
    await pressButton('Next');
  }
}

async function answerTwoOffline() {
  const device = await startTest();
  device.setOnline(false);
  await answerQuestions(2);
  return device;
}

function getLastAnswers(operationId) {
  return backend.getRequests(operationId).at(-1)?.body.answers;
}

/** Moves the wall clock but not the uptime, as sleep or a change in Settings does. */
async function shiftWallClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
  await advanceTime(5000);
}

it('acceptance check 8: answers given offline are submitted on reconnect', async () => {
  const device = await startTest();
  await answerQuestions(2);
  device.setOnline(false);
  await answerQuestions(3);
  await pressButton('Submit');
  await pressButton('Yes, submit');
  expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();

  device.setOnline(true);

  expect(await screen.findByText('60%')).toBeOnTheScreen();
  expect(getLastAnswers('submitAttempt')).toEqual([1, 1, 1, 1, 1]);
});

it('acceptance check 9: Start on an attempted test shows "Already attempted" and the result', async () => {
  await renderApp('/tests/test-1', { user: buildUser() });
  await screen.findByText('Pass mark');
  backend.setError('startAttempt', 422, {
    code: 'already_attempted',
    message: 'Already attempted',
  });
  backend.setResponse('getTest', SUBMITTED_TEST);

  await pressButton('Start');

  expect(await screen.findByText('60%')).toBeOnTheScreen();
  expect(screen.getByText('Already attempted')).toBeOnTheScreen();
});

it('shows "No tests scheduled" for an empty list', async () => {
  backend.setResponse('listTests', buildPage([]));

  await renderApp('/tests', { user: buildUser() });

  expect(await screen.findByText('No tests scheduled')).toBeOnTheScreen();
});

it('counts the unanswered questions before submitting', async () => {
  await answerTwoOffline();

  await pressButton('Submit');

  expect(screen.getByText(/^3 questions are unanswered/)).toBeOnTheScreen();
});

it('sends the answers of a shuffled paper in stored order', async () => {
  backend.setResponse(
    'startAttempt',
    buildAttempt({ questions: buildAttempt().questions.reverse() }),
  );
  await startTest();
  await pressButton('Questions');
  await pressButton('Question 2, unanswered');

  await answerQuestions(1);

  expect(getLastAnswers('saveAnswers')).toEqual([null, null, null, 1, null]);
});

describe('unsent answers', () => {
  it('resume with their questions after an offline restart', async () => {
    await restartApp('/tests/test-1', await answerTwoOffline());

    await pressButton('Previous');

    expect(screen.getByText('Which agent suits fire 2?')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'B. Foam' })).toBeChecked();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('are sent from Home after a restart and a reconnect', async () => {
    const device = await answerTwoOffline();
    await restartApp('/', device);

    device.setOnline(true);
    await advanceTime(0);

    expect(getLastAnswers('saveAnswers')).toEqual([1, 1, null, null, null]);
  });

  it('are sent again after a timeout', async () => {
    await startTest();
    backend.setTimeout('saveAnswers');
    await answerQuestions(2);
    acceptSaves();

    await advanceTime(21_000);

    expect(getLastAnswers('saveAnswers')).toEqual([1, 1, null, null, null]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('survive an expired session', async () => {
    const device = await answerTwoOffline();
    backend.setError('saveAnswers', 401, { code: 'unauthenticated', message: 'Sign in' });
    device.setOnline(true);
    await screen.findByRole('button', { name: 'Send code' });
    screen.unmount();
    backend.reset();
    acceptSaves();

    await renderApp('/', { device, user: buildUser() });

    expect(getLastAnswers('saveAnswers')).toEqual([1, 1, null, null, null]);
  });

  it('are neither shown nor sent for another account', async () => {
    const device = await answerTwoOffline();
    screen.unmount();
    device.setOnline(true);

    await renderApp('/tests/test-1', { device, user: buildUser({ id: 'user-2' }) });
    await advanceTime(6000);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(backend.getRequests('saveAnswers')).toEqual([]);
  });

  it('add a warning to sign-out', async () => {
    await restartApp('/settings', await answerTwoOffline());

    await pressButton('Sign out');

    expect(screen.getByText(/^Some test answers have not been sent/)).toBeOnTheScreen();
  });

  it.each([
    [true, answerTwoOffline],
    [false, startTest],
  ])('decide whether sign-out keeps the attempt: %s', async (isKept, arrangeAttempt) => {
    backend.setResponse('signOut');
    await restartApp('/settings', await arrangeAttempt());

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    const keys = await AsyncStorage.getAllKeys();
    expect(keys.some((key) => key.includes('attempt-1'))).toBe(isKept);
  });

  it('are reported when the test closed before they arrived', async () => {
    const device = await answerTwoOffline();
    backend.setError('saveAnswers', 422, { code: 'test_closed', message: 'This test has closed' });

    device.setOnline(true);

    expect(
      await screen.findByText(/ended before your last answers could be sent/),
    ).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it('does not re-render the question', async () => {
    await startTest();
    const { props } = screen.UNSAFE_getAllByType(ChoiceRow)[0];

    await advanceTime(11_000);

    expect(screen.getByLabelText('09:49 left')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(ChoiceRow)[0].props).toBe(props);
  });

  it('follows server time on a phone whose clock is a day fast', async () => {
    jest.setSystemTime(new Date('2027-02-02T10:00:00+05:30'));

    await startTest();

    expect(screen.getByLabelText('10:00 left')).toBeOnTheScreen();
  });

  it('gains nothing when the clock is set back, and still counts a later sleep', async () => {
    await answerTwoOffline();

    await shiftWallClock(-60 * MINUTE_MS);
    await shiftWallClock(4 * MINUTE_MS);

    expect(screen.getByLabelText('05:50 left')).toBeOnTheScreen();
  });

  it('locks the attempt after a reboot with the clock set back', async () => {
    await advanceTime(MINUTE_MS);
    const device = await answerTwoOffline();
    screen.unmount();
    jest.useFakeTimers({ now: new Date('2027-01-01') });

    await renderApp('/tests/test-1', { device });

    expect(await screen.findByText('Waiting for a connection')).toBeOnTheScreen();
  });

  it("returns the server's remaining time after the clock jumped ahead", async () => {
    const device = await answerTwoOffline();
    await shiftWallClock(60 * MINUTE_MS);
    expect(screen.getByText('Time is up')).toBeOnTheScreen();
    acceptSaves({ serverTime: '2027-02-01T04:32:00.000Z' });

    device.setOnline(true);

    expect(await screen.findByLabelText('08:00 left')).toBeOnTheScreen();
  });

  it('submits the saved answers when the app is reopened at minute 12', async () => {
    const device = await startTest();
    await answerQuestions(3);
    screen.unmount();
    await shiftWallClock(12 * MINUTE_MS);

    await renderApp('/tests/test-1', { device });

    expect(await screen.findByText('60%')).toBeOnTheScreen();
    expect(getLastAnswers('submitAttempt')).toEqual([1, 1, 1, null, null]);
  });
});
