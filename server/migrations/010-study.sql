CREATE TYPE study_item_kind AS ENUM ('note', 'paper');

CREATE TABLE study_items (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  subject text NOT NULL,
  topic text NOT NULL,
  kind study_item_kind NOT NULL,
  title text NOT NULL,
  enrolled_only_course_id uuid REFERENCES courses,
  file_key text NOT NULL,
  file_size integer NOT NULL,
  -- Part of the file's URL, so that phones notice a replaced PDF.
  file_version integer NOT NULL DEFAULT 1
);
