import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { CounterStrip } from '@/components/ui/CounterStrip';
import type { StudentTest } from '@/services/api/generated';

export function TestCounters({
  test,
}: {
  test: Pick<StudentTest, 'questionCount' | 'durationMin' | 'passPercent'>;
}): ReactNode {
  return (
    <CounterStrip
      counters={[
        { icon: ListChecks, value: String(test.questionCount), label: 'Questions' },
        { icon: Timer, value: String(test.durationMin), label: 'Minutes' },
        { icon: Target, value: `${test.passPercent}%`, label: 'Pass mark' },
      ]}
    />
  );
}
