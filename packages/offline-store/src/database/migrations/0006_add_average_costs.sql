CREATE TABLE `average_costs` (
	`product_id` text NOT NULL,
	`date` text NOT NULL,
	`average` text NOT NULL,
	PRIMARY KEY(`product_id`, `date`)
);

DROP INDEX `balances_open`;
CREATE INDEX `balances_open` ON `balances` (`station_id`,`business_date`,`status`,`deleted_at`) WHERE "balances"."status" <> 'closed' and "balances"."deleted_at" is null;
DROP INDEX `stock_costs_station_product`;
CREATE INDEX `stock_costs_receipt` ON `stock_costs` (`stock_receipt_id`,`product_id`);
CREATE INDEX `stock_costs_station_product` ON `stock_costs` (`station_id`,`product_id`,`valuation_date`);