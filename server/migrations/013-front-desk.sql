CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX users_name_search ON users USING gin (full_name gin_trgm_ops);
CREATE INDEX users_name ON users (full_name, id);
CREATE INDEX users_mobile ON users (mobile);
CREATE INDEX users_email ON users (email);
CREATE INDEX users_indos ON users (indos_no);

CREATE TABLE cancellation_tiers (
  min_days_notice integer PRIMARY KEY CHECK (min_days_notice >= 0),
  charge_percent integer NOT NULL CHECK (charge_percent BETWEEN 0 AND 100)
);
INSERT INTO cancellation_tiers VALUES (31, 25), (15, 50), (3, 75), (0, 100);

ALTER TABLE institute
  ADD COLUMN transfer_charge integer NOT NULL DEFAULT 50000 CHECK (transfer_charge >= 0);

ALTER TABLE enrolments
  ADD COLUMN concession_reason text,
  ADD COLUMN waiver_reason text,
  -- The part of gross_fee that is transfer charges and not course fee.
  ADD COLUMN transfer_charges integer NOT NULL DEFAULT 0,
  -- The cancellation share on the day of a transfer, below which a later one cannot fall.
  ADD COLUMN min_charge_percent integer NOT NULL DEFAULT 0,
  ADD COLUMN cancellation_charge integer CHECK (cancellation_charge >= 0);

ALTER TABLE payments
  ADD COLUMN reference text,
  ADD COLUMN recorded_by uuid REFERENCES users,
  -- The days that a membership payment added, which a void takes off again.
  ADD COLUMN membership_days integer,
  ADD CONSTRAINT payments_recorded_by CHECK ((method = 'gateway') = (recorded_by IS NULL));

ALTER TABLE referral_rewards ADD COLUMN is_taken_back boolean NOT NULL DEFAULT false;

CREATE TABLE payment_voids (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  void_reason text,
  voided_by uuid NOT NULL REFERENCES users,
  voided_at timestamptz NOT NULL
);

CREATE TYPE waitlist_status AS ENUM ('waiting', 'offered', 'used', 'expired', 'withdrawn');

CREATE TABLE waitlist_entries (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  batch_id uuid NOT NULL REFERENCES batches,
  user_id uuid NOT NULL REFERENCES users,
  status waitlist_status NOT NULL DEFAULT 'waiting',
  offer_expires_at timestamptz,
  CONSTRAINT waitlist_offer_expiry CHECK ((status = 'offered') = (offer_expires_at IS NOT NULL))
);
CREATE UNIQUE INDEX waitlist_one_active ON waitlist_entries (user_id, batch_id)
  WHERE status IN ('waiting', 'offered');
CREATE INDEX waitlist_queue ON waitlist_entries (batch_id, status, id);
CREATE INDEX waitlist_offers ON waitlist_entries (offer_expires_at) WHERE status = 'offered';
