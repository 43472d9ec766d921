-- The heartbeat of each running graphile-worker pool.
CREATE TABLE job_runners (
  pool_id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);
