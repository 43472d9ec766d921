import { screen } from '@testing-library/react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { advanceTime } from '@/dev/testing/actions';
import { renderApp } from '@/dev/testing/renderApp';
import {
  acceptSaves,
  answerQuestions,
  answerTwoOffline,
  getLastAnswers,
  setAttemptResponses,
  startTest,
} from './attemptSteps';

const MINUTE_MS = 60_000;

beforeEach(setAttemptResponses);

/** Moves the wall clock but not the uptime, as sleep or a change in Settings does. */
async function shiftWallClock(milliseconds) {
  jest.setSystemTime(Date.now() + milliseconds);
  await advanceTime(5000);
}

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
