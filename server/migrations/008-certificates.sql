CREATE TYPE certificate_status AS ENUM
  ('awaiting_completion', 'in_preparation', 'issued', 'collected');

-- An enrolment without a row here is awaiting completion.
CREATE TABLE certificates (
  enrolment_id uuid PRIMARY KEY REFERENCES enrolments,
  status certificate_status NOT NULL,
  cert_no text,
  -- The attached PDF. It takes precedence over the generated credential.
  file_key text,
  credential_id uuid UNIQUE REFERENCES credentials ON DELETE SET NULL,
  expires_on date,
  next_reminder_on date,
  prepared_at timestamptz,
  issued_at timestamptz,
  collected_at timestamptz,
  updated_at timestamptz NOT NULL,
  CONSTRAINT certificates_issued_at CHECK ((status IN ('issued', 'collected')) = (issued_at IS NOT NULL)),
  CONSTRAINT certificates_collected_at CHECK ((status = 'collected') = (collected_at IS NOT NULL))
);
CREATE INDEX certificates_reminders ON certificates (next_reminder_on)
  WHERE next_reminder_on IS NOT NULL;

CREATE SEQUENCE certificate_numbers;
