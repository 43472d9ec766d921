-- A version 7 UUID with sub-millisecond precision: ids sort in creation order.
CREATE FUNCTION generate_id() RETURNS uuid LANGUAGE plpgsql VOLATILE AS $$
DECLARE
  microseconds bigint := (extract(epoch FROM clock_timestamp()) * 1000000)::bigint;
BEGIN
  RETURN (
    lpad(to_hex(microseconds / 1000), 12, '0')
    || '7' || lpad(to_hex(microseconds % 1000 * 4), 3, '0')
    || right(replace(gen_random_uuid()::text, '-', ''), 16)
  )::uuid;
END $$;

CREATE TYPE user_role AS ENUM ('student', 'faculty', 'admin');
CREATE TYPE contact_status AS ENUM ('unverified', 'office_entered', 'verified');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  role user_role NOT NULL DEFAULT 'student',
  full_name text NOT NULL,
  mobile text,
  mobile_status contact_status NOT NULL DEFAULT 'unverified',
  email text,
  email_status contact_status NOT NULL DEFAULT 'unverified',
  dob date,
  indos_no text,
  cdc_no text,
  referral_code text NOT NULL UNIQUE CHECK (length(referral_code) = 6),
  referred_by uuid REFERENCES users CHECK (referred_by <> id),
  coin_balance integer NOT NULL DEFAULT 0 CHECK (coin_balance >= 0),
  member_until date,
  notify_topics text[] NOT NULL DEFAULT '{batch,result,offer,general}',
  accepts_offers boolean NOT NULL DEFAULT false,
  privacy_accepted_at timestamptz,
  deletion_requested_at timestamptz,
  erased_at timestamptz,
  created_at timestamptz NOT NULL
);

-- An unverified contact opens no account and does not block its real owner.
CREATE UNIQUE INDEX users_sign_in_mobile ON users (mobile) WHERE mobile_status <> 'unverified';
CREATE UNIQUE INDEX users_sign_in_email ON users (email) WHERE email_status <> 'unverified';
CREATE INDEX users_staff ON users (role) WHERE role <> 'student';
CREATE INDEX users_referred_by ON users (referred_by) WHERE referred_by IS NOT NULL;
-- Counts the audience of a broadcast without reading the table.
CREATE INDEX users_recipients ON users (accepts_offers, dob) WHERE erased_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE one_time_codes (
  contact_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  failure_count integer NOT NULL,
  created_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  resource_id uuid NOT NULL DEFAULT generate_id(),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  actor_id uuid REFERENCES users,
  subject_user_id uuid REFERENCES users,
  action text NOT NULL,
  entity_id uuid,
  summary text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX audit_events_time ON audit_events (created_at, id);
CREATE INDEX audit_events_subject ON audit_events (subject_user_id, created_at, id);
-- An action is `entity.verb`, and the audit log filters by entity.
CREATE INDEX audit_events_entity ON audit_events (split_part(action, '.', 1), created_at, id);

CREATE TYPE notification_topic AS ENUM ('batch', 'result', 'offer', 'general');

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  user_id uuid NOT NULL REFERENCES users,
  topic notification_topic NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link text NOT NULL CHECK (link ~ '^/($|[^/\\])'),
  deduplication_key text,
  read_at timestamptz,
  sent_at timestamptz NOT NULL
);
CREATE INDEX notifications_inbox ON notifications (user_id, sent_at, id);
CREATE UNIQUE INDEX notifications_deduplication ON notifications (deduplication_key, user_id)
  WHERE deduplication_key IS NOT NULL;
