import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildAttempt, buildStudentTest } from '@/dev/testing/fixtures/learning';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

export const GRADED_ATTEMPT = buildAttempt({
  submittedAt: '2027-02-01T04:35:00.000Z',
  correctCount: 3,
  scorePercent: 60,
  passed: true,
});
export const SUBMITTED_TEST = buildStudentTest({ state: 'submitted', attempt: GRADED_ATTEMPT });

export function acceptSaves(overrides = {}) {
  backend.setResponse('saveAnswers', async ({ body }) =>
    buildAttempt({ ...body, serverTime: new Date().toISOString(), ...overrides }),
  );
}

export function setAttemptResponses() {
  backend.setResponse('getTest', buildStudentTest());
  backend.setResponse('startAttempt', buildAttempt());
  acceptSaves();
  backend.setResponse('submitAttempt', async () => {
    backend.setResponse('getTest', SUBMITTED_TEST);
    return GRADED_ATTEMPT;
  });
}

export async function startTest() {
  const device = await renderApp('/tests/test-1', { user: buildUser() });
  await pressButton('Start');
  await screen.findByText('Question 1 of 5');
  return device;
}

export async function answerQuestions(count) {
  for (let index = 0; index < count; index += 1) {
    await pressControl('radio', 'B. Foam');
    await pressButton('Next');
  }
}

export async function answerTwoOffline() {
  const device = await startTest();
  device.setOnline(false);
  await answerQuestions(2);
  return device;
}

export function getLastAnswers(operationId) {
  return backend.getRequests(operationId).at(-1)?.body.answers;
}
