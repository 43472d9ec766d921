-- Serves the balance reminders and the count of overdue balances.
CREATE INDEX enrolments_owing_by_batch ON enrolments (batch_id)
  WHERE status IN ('confirmed', 'part_paid');
