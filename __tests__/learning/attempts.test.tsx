import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildAttempt } from '@/dev/testing/fixtures/learning';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp, restartApp } from '@/dev/testing/renderApp';
import {
  acceptSaves,
  answerQuestions,
  answerTwoOffline,
  getLastAnswers,
  setAttemptResponses,
  startTest,
  SUBMITTED_TEST,
} from './attemptSteps';

beforeEach(setAttemptResponses);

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
