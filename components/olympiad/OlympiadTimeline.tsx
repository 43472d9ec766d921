import type { ReactNode } from 'react';
import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import type { Olympiad, OlympiadPhase } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';

type StepState = TimelineStep['state'];

const STEP_STATES: Record<
  OlympiadPhase,
  [registration: StepState, test: StepState, results: StepState]
> = {
  announced: ['future', 'future', 'future'],
  registration: ['current', 'future', 'future'],
  awaiting_test: ['completed', 'future', 'future'],
  live: ['completed', 'current', 'future'],
  awaiting_results: ['completed', 'completed', 'current'],
  results: ['completed', 'completed', 'completed'],
};

function formatWindow(opensAt: string, closesAt: string): string {
  return `From ${formatInstant(opensAt)}\nUntil ${formatInstant(closesAt)}`;
}

export function OlympiadTimeline({ olympiad }: { olympiad: Olympiad }): ReactNode {
  const { phase, regOpens, regCloses, test, isRegistrationOpen, resultsPublished } = olympiad;
  const [registrationState, testState, resultsState] = STEP_STATES[phase];
  return (
    <Timeline
      steps={[
        {
          title: 'Registration',
          state: isRegistrationOpen ? 'current' : registrationState,
          caption: formatWindow(regOpens, regCloses),
        },
        {
          title: 'Live test',
          state: testState,
          caption: test ? formatWindow(test.opensAt, test.closesAt) : 'Date to be announced',
        },
        {
          title: 'Results',
          state: resultsState,
          caption: resultsPublished ? 'Published' : 'Ranks and e-certificates follow the test',
        },
      ]}
    />
  );
}
