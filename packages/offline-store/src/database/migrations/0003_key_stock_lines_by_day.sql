PRAGMA foreign_keys=OFF;
CREATE TABLE `__new_stock_lines` (
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`product_id` text NOT NULL,
	`closing_counted` integer,
	`dips` text,
	`opening` integer,
	`received` integer,
	`sold` integer,
	`variance` integer,
	`closing_quantity` integer
);

INSERT INTO `__new_stock_lines`("id", "version", "updated_at", "deleted_at", "created_by", "updated_by", "last_op_id", "station_id", "date", "balance_id", "product_id", "closing_counted", "dips", "opening", "received", "sold", "variance", "closing_quantity") SELECT "id", "version", "updated_at", "deleted_at", "created_by", "updated_by", "last_op_id", "station_id", "date", "balance_id", "product_id", "closing_counted", "dips", "opening", "received", "sold", "variance", "closing_quantity" FROM `stock_lines`;
DROP TABLE `stock_lines`;
ALTER TABLE `__new_stock_lines` RENAME TO `stock_lines`;
PRAGMA foreign_keys=ON;
CREATE INDEX `stock_lines_id` ON `stock_lines` (`id`);
CREATE UNIQUE INDEX `stock_lines_station_date` ON `stock_lines` (`station_id`,`date`,`product_id`);
CREATE INDEX `stock_lines_product_date` ON `stock_lines` (`product_id`,`date`,`deleted_at`,`sold`,`variance`);