import type { DatabaseScope, TransactionScope } from '../../database/transaction.ts';
import { BusinessRuleError, ForbiddenError } from '../../errors.ts';
import { countDaysBetween, getToday } from '../../formats/calendar.ts';
import { assertOwnerOrAdmin } from '../auth/ownership.ts';
import type { SessionUser } from '../auth/sessions.ts';
import { getBatch, type Batch } from '../catalogue/batches.ts';
import { assertCertificateNotIssued } from '../certificates/issued-guard.ts';
import { getStudentChangeRights } from '../enrolments/change-rules.ts';
import { getEnrolment, SEAT_TAKEN_STATUSES, type Enrolment } from '../enrolments/enrolments.ts';
import {
  getCancellationPolicy,
  type CancellationPolicy,
} from '../institute/cancellation-policy.ts';
import { lockUserAndReferrer, type User } from '../users/users.ts';

export interface ChangeRequest {
  actor: SessionUser;
  enrolmentId: string;
  waiverReason?: string;
}

/** What a cancellation or transfer of `enrolment` costs today. */
export interface ChangeTerms {
  enrolment: Enrolment;
  batch: Batch;
  chargePercent: number;
  transferCharge: number;
}

function getChargePercent(policy: CancellationPolicy, daysNotice: number): number {
  const tier = policy.tiers.find(({ minDaysNotice }) => Math.max(daysNotice, 0) >= minDaysNotice);
  return tier?.chargePercent ?? 100;
}

/** Throws unless the actor may make the change that `right` names. */
export async function getChangeTerms(
  scope: DatabaseScope,
  { actor, enrolmentId, waiverReason }: ChangeRequest,
  right: 'canCancel' | 'canTransfer',
): Promise<ChangeTerms> {
  const enrolment = await getEnrolment(scope, enrolmentId);
  assertOwnerOrAdmin(actor, enrolment.userId, 'Enrolment');
  if (waiverReason && actor.role !== 'admin') {
    throw new ForbiddenError('Only the office can waive a charge');
  }
  if (!SEAT_TAKEN_STATUSES.includes(enrolment.status)) {
    throw new BusinessRuleError('no_seat', 'This booking has no confirmed seat');
  }
  await assertCertificateNotIssued(scope, enrolmentId);
  const batch = await getBatch(scope, enrolment.batchId);
  if (actor.role !== 'admin' && !getStudentChangeRights(scope, enrolment, batch)[right]) {
    throw new BusinessRuleError(
      'too_late',
      'It is too late to do this in the app. Contact the office.',
    );
  }

  if (batch.status === 'cancelled') {
    return { enrolment, batch, chargePercent: 0, transferCharge: 0 };
  }
  const policy = await getCancellationPolicy(scope);
  const daysNotice = countDaysBetween(getToday(scope.clock), batch.startDate);
  const chargePercent = Math.max(getChargePercent(policy, daysNotice), enrolment.minChargePercent);
  return { enrolment, batch, chargePercent, transferCharge: policy.transferCharge };
}

export async function lockEnrolmentOwner(
  transaction: TransactionScope,
  enrolmentId: string,
): Promise<User> {
  const { userId } = await getEnrolment(transaction, enrolmentId);
  return lockUserAndReferrer(transaction, userId);
}
