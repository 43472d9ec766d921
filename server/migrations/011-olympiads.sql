CREATE TABLE olympiads (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  edition text NOT NULL,
  fee integer NOT NULL CHECK (fee = 0 OR fee >= 100),
  reg_opens timestamptz NOT NULL,
  reg_closes timestamptz NOT NULL CHECK (reg_closes > reg_opens)
);

ALTER TABLE payments
  ADD COLUMN olympiad_id uuid REFERENCES olympiads,
  ADD CONSTRAINT payments_olympiad CHECK ((purpose = 'olympiad') = (olympiad_id IS NOT NULL));
-- Serves the foreign-key check when an edition is deleted.
CREATE INDEX payments_by_olympiad ON payments (olympiad_id) WHERE olympiad_id IS NOT NULL;

CREATE TABLE olympiad_entries (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  entry_number serial,
  olympiad_id uuid NOT NULL REFERENCES olympiads,
  user_id uuid NOT NULL REFERENCES users,
  -- Null when the edition is free.
  payment_id uuid UNIQUE REFERENCES payments,
  rank integer,
  credential_id uuid UNIQUE REFERENCES credentials ON DELETE SET NULL,
  UNIQUE (olympiad_id, user_id)
);
CREATE INDEX olympiad_entries_user ON olympiad_entries (user_id);
