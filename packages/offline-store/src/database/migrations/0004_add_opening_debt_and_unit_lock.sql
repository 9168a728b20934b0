ALTER TABLE `customers` ADD `opening_debt` text;
ALTER TABLE `products` ADD `unit_locked` integer DEFAULT false NOT NULL;

UPDATE products SET unit_locked = true
WHERE stock_date IS NOT NULL OR id IN (
  SELECT product_id FROM sale_lines
  UNION SELECT product_id FROM stock_lines WHERE closing_counted IS NOT NULL
  UNION SELECT product_id FROM stock_receipts
  UNION SELECT product_id FROM nozzles
  UNION SELECT product_id FROM tanks
);

-- A server copy is restored as a row, so it needs every non-null column.
UPDATE server_copies
SET record = json_set(record, '$.unitLocked', json(
  iif((SELECT unit_locked FROM products WHERE id = record_id), 'true', 'false')
))
WHERE entity = 'product' AND record IS NOT NULL;
