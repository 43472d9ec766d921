CREATE TABLE institute (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL,
  address text NOT NULL,
  gstin text,
  phone text,
  whatsapp text,
  privacy_notice text NOT NULL
);

INSERT INTO institute (name, address, privacy_notice) VALUES (
  'Fairlead',
  '',
  'We collect your name, date of birth, contact details, seafarer numbers and the documents you upload. We use them to book your courses, take payment, run tests and issue certificates, and we report course records to the Directorate General of Shipping.

We send offers only if you ask for them, and never to anyone under 18.

In Settings you can download your data or ask us to delete it. We complete a deletion within 30 days. Amounts, dates and receipt numbers are kept for our accounts, without your name.'
);

CREATE TABLE membership_plan (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  is_on_sale boolean NOT NULL,
  price integer NOT NULL CHECK (price >= 100),
  discount_percent integer NOT NULL CHECK (discount_percent BETWEEN 1 AND 100),
  validity_months integer NOT NULL CHECK (validity_months > 0)
);

INSERT INTO membership_plan (is_on_sale, price, discount_percent, validity_months)
VALUES (false, 199900, 10, 12);

CREATE TYPE course_category AS ENUM
  ('basic', 'advanced', 'tanker', 'simulator', 'competency', 'refresher');

CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  code text NOT NULL UNIQUE CHECK (code = upper(code)),
  name text NOT NULL,
  category course_category NOT NULL,
  description text NOT NULL,
  stcw_reference text,
  duration_days integer NOT NULL CHECK (duration_days > 0),
  eligibility text NOT NULL,
  required_doc_types text[] NOT NULL DEFAULT '{}',
  validity_years integer CHECK (validity_years > 0),
  active boolean NOT NULL DEFAULT true
);

CREATE TYPE course_relation_kind AS ENUM ('prerequisite', 'refresher');

CREATE TABLE course_relations (
  course_id uuid NOT NULL REFERENCES courses,
  kind course_relation_kind NOT NULL,
  related_course_id uuid NOT NULL REFERENCES courses,
  PRIMARY KEY (course_id, kind, related_course_id)
);

CREATE TYPE batch_status AS ENUM ('open', 'full', 'closed', 'completed', 'cancelled');

CREATE TABLE batches (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  course_id uuid NOT NULL REFERENCES courses,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  fee integer NOT NULL CHECK (fee >= 0),
  min_payment integer NOT NULL CHECK (min_payment BETWEEN 0 AND fee),
  capacity integer NOT NULL CHECK (capacity > 0),
  seats_taken integer NOT NULL DEFAULT 0 CHECK (seats_taken >= 0),
  seats_held integer NOT NULL DEFAULT 0 CHECK (seats_held >= 0),
  status batch_status NOT NULL DEFAULT 'open',
  reporting_time text CHECK (reporting_time ~ '^\d\d:\d\d$'),
  venue text,
  joining_instructions text,
  CONSTRAINT batches_within_capacity CHECK (seats_taken + seats_held <= capacity),
  CONSTRAINT batches_full_follows_counters CHECK (
    status NOT IN ('open', 'full') OR (status = 'full') = (seats_taken + seats_held = capacity)
  )
);
CREATE INDEX batches_course ON batches (course_id, start_date);
CREATE INDEX batches_start ON batches (start_date, id);
-- The catalogue reads each course's lowest fee and next start date from the head of these.
CREATE INDEX batches_listed_by_fee ON batches (course_id, fee, start_date)
  WHERE status IN ('open', 'full');
CREATE INDEX batches_listed_by_start ON batches (course_id, start_date)
  WHERE status IN ('open', 'full');

CREATE TABLE batch_faculty (
  batch_id uuid NOT NULL REFERENCES batches,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (batch_id, user_id)
);
CREATE INDEX batch_faculty_user ON batch_faculty (user_id);
