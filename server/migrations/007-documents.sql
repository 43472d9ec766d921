CREATE TYPE document_status AS ENUM ('pending', 'approved', 'rejected');

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  file_key text NOT NULL,
  -- Of the bytes as they were uploaded, so that a repeated upload is recognised.
  content_hash text NOT NULL,
  media_type text NOT NULL,
  size integer NOT NULL CHECK (size > 0),
  status document_status NOT NULL DEFAULT 'pending',
  reject_reason text,
  -- The last day on which the document is valid.
  expires_on date,
  uploaded_at timestamptz NOT NULL,
  reviewed_at timestamptz,
  CONSTRAINT documents_reject_reason CHECK ((status = 'rejected') = (reject_reason IS NOT NULL)),
  CONSTRAINT documents_reviewed_at CHECK ((status = 'pending') = (reviewed_at IS NULL))
);
CREATE INDEX documents_user ON documents (user_id, type);
CREATE INDEX documents_pending ON documents (uploaded_at, id) WHERE status = 'pending';
