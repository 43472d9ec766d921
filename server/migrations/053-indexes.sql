-- Serves the foreign-key check when an edition is deleted.
CREATE INDEX payments_by_olympiad ON payments (olympiad_id) WHERE olympiad_id IS NOT NULL;

-- Counts the audience of a broadcast without reading the table.
CREATE INDEX users_recipients ON users (accepts_offers, dob) WHERE erased_at IS NULL;

-- A duplicate of enrolments_owing_by_batch.
DROP INDEX enrolments_with_balance;
