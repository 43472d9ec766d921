import type { RefundReason } from '../../database/generated/tables.ts';

/** The result of applying a succeeded payment to what it was for. */
export interface PaymentApplication {
  appliedAmount: number;
  /** Why the rest of the payment, if there is any, goes back. */
  refundReason: RefundReason;
  /** The enrolment's remaining balance, for the receipt. */
  balanceAfter?: number;
}
