-- The total of each month's receipts that are not void, so that the report reads twelve rows.
CREATE TABLE monthly_collections (
  month text PRIMARY KEY,
  amount bigint NOT NULL
);
