-- The catalogue reads each course's lowest fee and next start date from the head of these.
CREATE INDEX batches_listed_by_fee ON batches (course_id, fee, start_date)
  WHERE status IN ('open', 'full');
CREATE INDEX batches_listed_by_start ON batches (course_id, start_date)
  WHERE status IN ('open', 'full');
