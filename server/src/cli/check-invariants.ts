import { findInvariantViolations } from '../modules/invariants/check-invariants.ts';
import { runCommand } from './command.ts';

await runCommand(async (scope) => {
  const violations = await findInvariantViolations(scope);
  if (violations.length === 0) {
    console.log('All invariants hold');
    return;
  }
  console.error(violations.join('\n'));
  process.exitCode = 1;
});
