-- The printed content of a certificate that the institute generates.
CREATE TABLE credentials (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  user_id uuid NOT NULL REFERENCES users,
  verification_token text NOT NULL UNIQUE,
  number text NOT NULL,
  heading text NOT NULL,
  holder_name text NOT NULL,
  statement text NOT NULL,
  title text NOT NULL,
  period text NOT NULL,
  institute_name text NOT NULL,
  issued_at timestamptz NOT NULL
);
CREATE INDEX credentials_user ON credentials (user_id);
