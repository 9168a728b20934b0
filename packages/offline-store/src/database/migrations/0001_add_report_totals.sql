CREATE TABLE `monthly_totals` (
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`breakdown` text NOT NULL,
	`key` text NOT NULL,
	`amount` integer NOT NULL,
	`quantity` integer NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`station_id`, `date`, `breakdown`, `key`)
);

DROP INDEX `balances_station_date`;
CREATE INDEX `balances_station_date` ON `balances` (`station_id`,`business_date`,`status`,`deleted_at`,`total_sales`,`total_expenses`,`cash_expected`,`cash_declared`);
DROP INDEX `stock_lines_product_date`;
CREATE INDEX `stock_lines_product_date` ON `stock_lines` (`product_id`,`date`,`deleted_at`,`sold`,`variance`);
CREATE INDEX `expenses_standalone` ON `expenses` (`station_id`,`date`) WHERE "expenses"."balance_id" is null;
CREATE VIEW `summary_entries` AS select
  balances.id as balance_id, station_id, business_date as date, list.key as breakdown,
  coalesce(entry.value ->> '$.productId', entry.value ->> '$.paymentMethod', entry.value ->> '$.category') as key,
  entry.value ->> '$.amount' as amount,
  cast(round(coalesce(entry.value ->> '$.quantity', 0) * 1000) as integer) as quantity
from balances, json_each(summary) as list, json_each(list.value) as entry
where status = 'closed' and deleted_at is null
  and list.key in ('salesByProduct', 'salesByPaymentMethod', 'expensesByCategory');