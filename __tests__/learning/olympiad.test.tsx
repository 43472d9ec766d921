import { screen } from '@testing-library/react-native';
import { pressButton } from '@/dev/testing/actions';
import { backend } from '@/dev/testing/backend';
import { buildInstitute } from '@/dev/testing/fixtures/institute';
import { buildAttempt, buildOlympiad, buildStudentTest } from '@/dev/testing/fixtures/learning';
import { buildPage } from '@/dev/testing/fixtures/page';
import { buildUser } from '@/dev/testing/fixtures/users';
import { renderApp } from '@/dev/testing/renderApp';

const ENTRY = { id: 'entry-1', rank: null, certPdfPath: null, attempt: null };
const SUBMITTED_ENTRY = {
  ...ENTRY,
  attempt: buildAttempt({ submittedAt: '2027-02-01T04:35:00Z' }),
};

async function openOlympiad(overrides, user) {
  backend.setResponse('listOlympiads', buildPage([buildOlympiad(overrides)]));
  await renderApp('/olympiad', { user });
}

it.each([
  ['announced', /^Registration opens on 1 Jan 2027/, null],
  ['registration', 'Register for ₹199', null],
  ['awaiting_test', /^You are registered/, ENTRY],
  ['live', 'Registration is closed.', null],
  ['awaiting_results', /^Your answers are in/, SUBMITTED_ENTRY],
  ['results', 'Rank 1,204', { ...SUBMITTED_ENTRY, rank: 1204 }],
])('in the %s phase shows %s', async (phase, expectedText, entry) => {
  await openOlympiad({ phase, entry, isRegistrationOpen: phase === 'registration' }, buildUser());

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('asks a visitor to sign in', async () => {
  await openOlympiad();

  expect(await screen.findByRole('button', { name: 'Sign in to register' })).toBeOnTheScreen();
});

it('sends a student to the office when there is no gateway', async () => {
  backend.setResponse(
    'getInstitute',
    buildInstitute({ capabilities: { onlinePayment: false, sms: false, push: false } }),
  );

  await openOlympiad({}, buildUser());

  expect(await screen.findByText(/^Contact the office to pay/)).toBeOnTheScreen();
});

it('states the 60-second limit before the attempt starts', async () => {
  backend.setResponse('getTest', buildStudentTest({ olympiadId: 'olympiad-1' }));
  await openOlympiad({ phase: 'live', entry: ENTRY }, buildUser());

  await pressButton('Start');

  expect(await screen.findByText(/within 60 seconds/)).toBeOnTheScreen();
});
