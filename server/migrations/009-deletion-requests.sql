CREATE INDEX users_deletion_requests ON users (deletion_requested_at, id)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;
