import type { DatabaseScope } from '../../database/transaction.ts';
import { formatInstant } from '../../formats/calendar.ts';
import { listOpenTests } from '../assessments/attempts/student-tests.ts';
import type { ActionItem } from './schemas.ts';

export async function listTestActions(scope: DatabaseScope, userId: string): Promise<ActionItem[]> {
  const tests = await listOpenTests(scope, userId);
  return tests.map((test) => ({
    id: test.id,
    badge: { label: test.state === 'in_progress' ? 'Test in progress' : 'Test open', tone: 'info' },
    title: test.title,
    reason: `Closes on ${formatInstant(test.closesAt)}.`,
    buttonLabel: 'Open test',
    link: `/tests/${test.id}`,
  }));
}
