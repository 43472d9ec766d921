import { sql, type RawBuilder } from 'kysely';
import type { DatabaseScope } from '../../database/transaction.ts';
import { RECEIPT_MONTH } from '../payments/monthly-collections.ts';

interface Comparison {
  id: string;
  stored: number;
  expected: number;
}

// Each query pairs a stored figure with the same figure recomputed from its source rows.
// One statement reads one snapshot, so the checks are exact on a live database.
const INVARIANTS: Record<string, RawBuilder<Comparison>> = {
  'seatsTaken of batch': sql`
    select batches.id, seats_taken as stored, count(enrolments.id) as expected
    from batches
    left join enrolments on batch_id = batches.id and enrolments.status not in ('held', 'cancelled')
    group by batches.id`,

  'seatsHeld of batch': sql`
    select id, seats_held as stored,
      (select count(*) from enrolments where batch_id = batches.id and status = 'held')
      + (select count(*) from waitlist_entries where batch_id = batches.id and status = 'offered')
      as expected
    from batches`,

  'paid of enrolment': sql`
    select enrolments.id, paid as stored, coalesce(sum(applied_amount), 0) as expected
    from enrolments
    left join payments on enrolment_id = enrolments.id
      and payments.id not in (select payment_id from payment_voids)
    group by enrolments.id`,

  'balance of enrolment': sql`
    select enrolments.id, balance as stored, net_fee - coalesce(sum(applied_amount), 0) as expected
    from enrolments
    left join payments on enrolment_id = enrolments.id
      and payments.id not in (select payment_id from payment_voids)
    where enrolments.status <> 'cancelled'
    group by enrolments.id`,

  'amount applied or queued for refund of payment': sql`
    select payments.id, applied_amount + coalesce(sum(refunds.amount), 0) as stored,
      case payments.status when 'succeeded' then payments.amount else 0 end as expected
    from payments
    left join refunds on payment_id = payments.id and reason <> 'cancellation'
    group by payments.id`,

  'refunded total of payment': sql`
    select payments.id, sum(refunds.amount) as stored,
      least(sum(refunds.amount), payments.amount) as expected
    from payments
    join refunds on payment_id = payments.id
    group by payments.id`,

  'receipt count of payment': sql`
    select id, (receipt_no is not null)::int as stored, (status = 'succeeded')::int as expected
    from payments
    left join receipts on payment_id = id`,

  'coinBalance of user': sql`
    select users.id, coin_balance as stored, coalesce(sum(delta), 0) as expected
    from users
    left join coin_transactions on user_id = users.id
    group by users.id`,

  'sequence number of receipt': sql`
    select receipt_no as id, sequence_number as stored,
      lag(sequence_number, 1, 0) over (partition by financial_year order by sequence_number) + 1 as expected
    from receipts,
      split_part(receipt_no, '/', 2) as financial_year,
      cast(split_part(receipt_no, '/', 3) as integer) as sequence_number`,

  'receipt counter of financial year': sql`
    select financial_year as id, last_sequence_number as stored, count(receipt_no) as expected
    from receipt_counters
    left join receipts on split_part(receipt_no, '/', 2) = financial_year
    group by financial_year`,

  'collection of month': sql`
    select month as id, coalesce(amount, 0) as stored, coalesce(total, 0) as expected
    from monthly_collections
    full join (
      select ${RECEIPT_MONTH} as month, sum(amount) as total
      from receipts join payments on payments.id = payment_id
      where payment_id not in (select payment_id from payment_voids)
      group by month
    ) as totals using (month)`,
};

/** Returns one line for each stored figure that disagrees with its source rows. */
export async function findInvariantViolations(scope: DatabaseScope): Promise<string[]> {
  const violations: string[] = [];
  for (const [name, comparisons] of Object.entries(INVARIANTS)) {
    const { rows } = await sql<Comparison>`
      select * from (${comparisons}) as comparisons where stored <> expected`.execute(
      scope.database,
    );
    for (const { id, stored, expected } of rows) {
      violations.push(`${name} ${id} is ${stored}, expected ${expected}`);
    }
  }
  return violations;
}
