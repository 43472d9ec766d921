-- The total of each month's receipts that are not void, so that the report reads twelve rows.
CREATE TABLE monthly_collections (
  month text PRIMARY KEY,
  amount bigint NOT NULL
);

INSERT INTO monthly_collections
SELECT to_char(issued_at AT TIME ZONE 'Asia/Kolkata', 'YYYY-MM'), sum(amount)
FROM receipts JOIN payments ON payments.id = payment_id
WHERE payment_id NOT IN (SELECT payment_id FROM payment_voids)
GROUP BY 1;
