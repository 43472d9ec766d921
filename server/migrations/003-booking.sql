CREATE TYPE enrolment_status AS ENUM
  ('held', 'confirmed', 'part_paid', 'paid', 'cancelled', 'completed');
CREATE TYPE cancel_reason AS ENUM
  ('hold_expired', 'hold_released', 'by_student', 'by_office', 'batch_cancelled');

CREATE TABLE enrolments (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  user_id uuid NOT NULL REFERENCES users,
  batch_id uuid NOT NULL REFERENCES batches,
  gross_fee integer NOT NULL CHECK (gross_fee >= 0),
  discount integer NOT NULL CHECK (discount >= 0),
  coins_used integer NOT NULL CHECK (coins_used >= 0),
  net_fee integer NOT NULL GENERATED ALWAYS AS (gross_fee - discount - coins_used * 100) STORED,
  min_payment integer NOT NULL CHECK (min_payment >= 0),
  paid integer NOT NULL DEFAULT 0,
  balance integer NOT NULL GENERATED ALWAYS AS (
    CASE WHEN status = 'cancelled' THEN 0 ELSE gross_fee - discount - coins_used * 100 - paid END
  ) STORED,
  status enrolment_status NOT NULL,
  hold_expires_at timestamptz,
  cancel_reason cancel_reason,
  created_at timestamptz NOT NULL,
  CONSTRAINT enrolments_paid_within_fee CHECK (paid BETWEEN 0 AND net_fee),
  CONSTRAINT enrolments_coin_limit CHECK (coins_used * 200 <= gross_fee - discount),
  CONSTRAINT enrolments_hold_expiry CHECK ((status = 'held') = (hold_expires_at IS NOT NULL)),
  CONSTRAINT enrolments_cancel_reason CHECK ((status = 'cancelled') = (cancel_reason IS NOT NULL))
);
CREATE UNIQUE INDEX enrolments_one_active ON enrolments (batch_id, user_id)
  WHERE status <> 'cancelled';
CREATE INDEX enrolments_user ON enrolments (user_id, created_at, id);
CREATE INDEX enrolments_holds ON enrolments (hold_expires_at) WHERE status = 'held';
-- Serves the balance reminders and the count of overdue balances.
CREATE INDEX enrolments_owing_by_batch ON enrolments (batch_id)
  WHERE status IN ('confirmed', 'part_paid');

CREATE TYPE payment_purpose AS ENUM ('course', 'balance', 'membership', 'olympiad');
CREATE TYPE payment_status AS ENUM ('created', 'succeeded', 'failed');
CREATE TYPE payment_method AS ENUM ('gateway', 'cash', 'upi', 'bank_transfer');

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  user_id uuid NOT NULL REFERENCES users,
  purpose payment_purpose NOT NULL,
  enrolment_id uuid REFERENCES enrolments,
  membership_months integer,
  description text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  -- The part of a succeeded payment that bought something. The remainder is a refund.
  applied_amount integer NOT NULL DEFAULT 0 CHECK (applied_amount BETWEEN 0 AND amount),
  method payment_method NOT NULL DEFAULT 'gateway',
  gateway_ref text,
  checkout_url text,
  status payment_status NOT NULL DEFAULT 'created',
  paid_at timestamptz,
  -- When reconciliation next asks the gateway; null once the outcome is final.
  next_check_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT payments_paid_at CHECK ((status = 'succeeded') = (paid_at IS NOT NULL)),
  CONSTRAINT payments_enrolment CHECK ((purpose IN ('course', 'balance')) = (enrolment_id IS NOT NULL)),
  CONSTRAINT payments_membership CHECK ((purpose = 'membership') = (membership_months IS NOT NULL))
);
CREATE UNIQUE INDEX payments_gateway_ref ON payments (gateway_ref) WHERE gateway_ref IS NOT NULL;
CREATE INDEX payments_user ON payments (user_id);
CREATE INDEX payments_by_enrolment ON payments (enrolment_id, id);
CREATE INDEX payments_unsettled ON payments (next_check_at) WHERE next_check_at IS NOT NULL;

CREATE TABLE receipt_counters (
  financial_year text PRIMARY KEY,
  last_sequence_number integer NOT NULL
);

-- A copy of what the receipt prints, so that later edits elsewhere do not change it.
CREATE TABLE receipts (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  receipt_no text NOT NULL UNIQUE CHECK (length(receipt_no) <= 16),
  payer_name text,
  institute_name text NOT NULL,
  institute_address text NOT NULL,
  institute_gstin text,
  balance_after integer,
  issued_at timestamptz NOT NULL
);
CREATE INDEX receipts_issued ON receipts (issued_at);

CREATE TYPE refund_status AS ENUM ('requested', 'processing', 'refunded', 'failed');
CREATE TYPE refund_reason AS ENUM
  ('seat_unavailable', 'excess_payment', 'purchase_unavailable', 'cancellation');

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  payment_id uuid NOT NULL REFERENCES payments,
  amount integer NOT NULL CHECK (amount > 0),
  reason refund_reason NOT NULL,
  status refund_status NOT NULL DEFAULT 'requested',
  method payment_method,
  -- The key of the current gateway attempt, or the reference of a manual payout.
  reference text,
  handled_by uuid REFERENCES users,
  refunded_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT refunds_refunded_at CHECK ((status = 'refunded') = (refunded_at IS NOT NULL))
);
CREATE INDEX refunds_payment ON refunds (payment_id);
CREATE INDEX refunds_open ON refunds (created_at, id) WHERE status <> 'refunded';
CREATE INDEX refunds_paid ON refunds (refunded_at, id) WHERE status = 'refunded';

CREATE TYPE coin_reason AS ENUM ('referral', 'redeem', 'refund', 'referral_reversal');

CREATE TABLE coin_transactions (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  user_id uuid NOT NULL REFERENCES users,
  delta integer NOT NULL CHECK (delta <> 0),
  reason coin_reason NOT NULL,
  -- The enrolment that earned or spent the coins.
  ref_id uuid NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX coin_transactions_user ON coin_transactions (user_id, created_at, id);

CREATE TABLE referral_rewards (
  referred_user_id uuid PRIMARY KEY REFERENCES users,
  enrolment_id uuid NOT NULL UNIQUE REFERENCES enrolments
);
