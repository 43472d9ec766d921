ALTER TABLE notifications
  ADD COLUMN pushed_at timestamptz,
  ADD COLUMN is_unread boolean NOT NULL GENERATED ALWAYS AS (read_at IS NULL) STORED;

DROP INDEX notifications_inbox;
CREATE INDEX notifications_inbox ON notifications (user_id, is_unread, sent_at, id);

-- A token belongs to a session, so sign-out and erasure remove it.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX push_tokens_session ON push_tokens (session_id);

CREATE TABLE course_followers (
  course_id uuid NOT NULL REFERENCES courses,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (course_id, user_id)
);
CREATE INDEX course_followers_user ON course_followers (user_id);

CREATE TYPE broadcast_audience AS ENUM ('all', 'course', 'batch');

CREATE TABLE broadcasts (
  id uuid PRIMARY KEY DEFAULT generate_id(),
  topic notification_topic NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  link_course_id uuid REFERENCES courses,
  -- No foreign key: a post can be deleted after it was announced.
  link_post_id uuid,
  audience broadcast_audience NOT NULL,
  course_id uuid REFERENCES courses CHECK ((audience = 'course') = (course_id IS NOT NULL)),
  batch_id uuid REFERENCES batches CHECK ((audience = 'batch') = (batch_id IS NOT NULL)),
  -- Delivery walks the audience in id order. Null before the first chunk and after the last.
  cursor_user_id uuid,
  delivered_count integer NOT NULL DEFAULT 0,
  completed_at timestamptz,
  created_at timestamptz NOT NULL
);
