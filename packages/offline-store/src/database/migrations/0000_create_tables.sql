CREATE TABLE `balance_events` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`balance_id` text,
	`date` text,
	`type` text NOT NULL,
	`occurred_at` text NOT NULL,
	`reason` text,
	`cash_declared` integer,
	`close_event_id` text,
	`late_entry_event_id` text,
	`totals` text,
	`previous_totals` text,
	`target_entity` text,
	`target_record_id` text,
	`conflict` text,
	`late_entry` text,
	`resolved_at` text
);

CREATE INDEX `balance_events_station_date` ON `balance_events` (`station_id`,`date`);
CREATE INDEX `balance_events_type_time` ON `balance_events` (`type`,`occurred_at`);
CREATE INDEX `balance_events_target` ON `balance_events` (`target_record_id`,`type`) WHERE "balance_events"."target_record_id" is not null;
CREATE INDEX `balance_events_open_late_entries` ON `balance_events` (`type`,`station_id`) WHERE "balance_events"."type" = 'late_entry' and "balance_events"."resolved_at" is null;
CREATE TABLE `balances` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`business_date` text NOT NULL,
	`status` text NOT NULL,
	`current_step` integer NOT NULL,
	`steps_done` text NOT NULL,
	`cash_declared` integer,
	`participant_ids` text NOT NULL,
	`close_event_id` text,
	`closed_by` text,
	`closed_at` text,
	`approved_by` text,
	`approved_at` text,
	`reopen_reason` text,
	`total_sales` integer,
	`total_expenses` integer,
	`cash_expected` integer,
	`flagged_line_count` integer,
	`variance_tolerance_pct` integer,
	`summary` text
);

CREATE INDEX `balances_station_date` ON `balances` (`station_id`,`business_date`);
CREATE INDEX `balances_open` ON `balances` (`station_id`,`business_date`) WHERE "balances"."status" <> 'closed' and "balances"."deleted_at" is null;
CREATE TABLE `cash_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`type` text NOT NULL,
	`amount` integer NOT NULL,
	`reference` text NOT NULL,
	`receipt_photo_id` text,
	`shift_id` text
);

CREATE INDEX `cash_movements_station_date` ON `cash_movements` (`station_id`,`date`);
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text,
	`category` text NOT NULL,
	`amount` integer NOT NULL,
	`note` text NOT NULL,
	`receipt_photo_id` text,
	`paid_from_drawer` integer NOT NULL,
	`shift_id` text
);

CREATE INDEX `expenses_station_date` ON `expenses` (`station_id`,`date`);
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`user_id` text NOT NULL,
	`cash_counted` integer,
	`opened_at` text NOT NULL,
	`handed_over_at` text
);

CREATE INDEX `shifts_station_date` ON `shifts` (`station_id`,`date`);
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);

CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`station_id` text,
	`op_id` text,
	`entry_id` text,
	`answered_at` text
);

CREATE INDEX `photos_state` ON `photos` (`state`);
CREATE TABLE `received_records` (
	`entity` text NOT NULL,
	`record_ids` text NOT NULL
);

CREATE TABLE `server_copies` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`record` text,
	PRIMARY KEY(`entity`, `record_id`)
);

CREATE TABLE `sync_ops` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`created_at` text NOT NULL,
	`base_op_id` text,
	`entry_id` text,
	`state` text NOT NULL,
	`attempts` integer NOT NULL,
	`code` text,
	`answered_at` text
);

CREATE UNIQUE INDEX `sync_ops_id_unique` ON `sync_ops` (`id`);
CREATE INDEX `sync_ops_state` ON `sync_ops` (`state`);
CREATE INDEX `sync_ops_record` ON `sync_ops` (`record_id`);
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_sync_at` text,
	`download_progress` real,
	`is_resetting` integer NOT NULL,
	`was_server_restored` integer NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`clock_measured_at` integer NOT NULL
);

CREATE TABLE `meter_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`nozzle_id` text NOT NULL,
	`product_id` text NOT NULL,
	`boundary` text NOT NULL,
	`price_change_id` text,
	`price_change_time` text,
	`shift_id` text,
	`reading` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`test_return_volume` integer NOT NULL,
	`meter_modulus` integer,
	`replaced_meter_reading` integer,
	`new_meter_reading` integer
);

CREATE INDEX `meter_readings_station_date` ON `meter_readings` (`station_id`,`date`);
CREATE TABLE `nozzles` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`product_id` text NOT NULL,
	`name` text NOT NULL,
	`archived` integer NOT NULL,
	`initial_reading` integer NOT NULL,
	`last_reading` integer NOT NULL,
	`reading_date` text,
	`usual_daily_volume` integer
);

CREATE TABLE `tanks` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`product_id` text NOT NULL,
	`name` text NOT NULL,
	`archived` integer NOT NULL,
	`capacity` integer NOT NULL,
	`calibration_table` text NOT NULL,
	`last_dip_volume` integer,
	`dip_date` text
);

CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`organisation_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`station_ids` text NOT NULL,
	`team_id` text,
	`status` text NOT NULL
);

CREATE TABLE `organisations` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`name` text NOT NULL,
	`created_at` text NOT NULL
);

CREATE TABLE `stations` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`timezone` text NOT NULL,
	`variance_tolerance_pct` integer NOT NULL,
	`archived` integer NOT NULL,
	`extra_payment_methods` text NOT NULL,
	`enabled_features` text NOT NULL,
	`currency_locked` integer NOT NULL,
	`carried_float` integer NOT NULL
);

CREATE TABLE `teams` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`name` text NOT NULL
);

CREATE TABLE `user_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`name` text
);

CREATE TABLE `customer_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`amount` integer NOT NULL,
	`shift_id` text,
	`reference` text NOT NULL,
	`payment_method` text NOT NULL,
	`customer_id` text NOT NULL
);

CREATE INDEX `customer_payments_station_date` ON `customer_payments` (`station_id`,`date`);
CREATE INDEX `customer_payments_customer_date` ON `customer_payments` (`customer_id`,`date`);
CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`name` text NOT NULL,
	`note` text NOT NULL,
	`credit_limit` integer,
	`archived` integer NOT NULL,
	`amount_owed` integer NOT NULL
);

CREATE TABLE `fuel_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`amount` integer NOT NULL,
	`shift_id` text,
	`reference` text NOT NULL,
	`payment_method` text NOT NULL,
	`customer_id` text
);

CREATE INDEX `fuel_payments_station_date` ON `fuel_payments` (`station_id`,`date`);
CREATE INDEX `fuel_payments_customer_date` ON `fuel_payments` (`customer_id`,`date`) WHERE "fuel_payments"."customer_id" is not null;
CREATE TABLE `sale_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`date` text NOT NULL,
	`balance_id` text NOT NULL,
	`amount` integer NOT NULL,
	`shift_id` text,
	`reference` text NOT NULL,
	`product_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`payment_method` text NOT NULL,
	`customer_id` text
);

CREATE INDEX `sale_lines_station_date` ON `sale_lines` (`station_id`,`date`);
CREATE INDEX `sale_lines_product_date` ON `sale_lines` (`product_id`,`date`);
CREATE INDEX `sale_lines_customer_date` ON `sale_lines` (`customer_id`,`date`) WHERE "sale_lines"."customer_id" is not null;
CREATE TABLE `price_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`product_id` text NOT NULL,
	`unit_price` integer NOT NULL,
	`effective_date` text NOT NULL,
	`effective_time` text
);

CREATE INDEX `price_changes_station_product_date` ON `price_changes` (`station_id`,`product_id`,`effective_date`);
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price` integer NOT NULL,
	`low_stock_threshold` integer NOT NULL,
	`initial_stock` integer NOT NULL,
	`archived` integer NOT NULL,
	`current_stock` integer NOT NULL,
	`stock_date` text
);

CREATE INDEX `products_station` ON `products` (`station_id`);
CREATE TABLE `stock_costs` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`product_id` text NOT NULL,
	`stock_receipt_id` text,
	`valuation_date` text,
	`unit_cost` integer NOT NULL
);

CREATE INDEX `stock_costs_station_product` ON `stock_costs` (`station_id`,`product_id`);
CREATE TABLE `stock_lines` (
	`id` text PRIMARY KEY NOT NULL,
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

CREATE INDEX `stock_lines_station_date` ON `stock_lines` (`station_id`,`date`);
CREATE INDEX `stock_lines_product_date` ON `stock_lines` (`product_id`,`date`);
CREATE TABLE `stock_receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`created_by` text NOT NULL,
	`updated_by` text NOT NULL,
	`last_op_id` text,
	`station_id` text NOT NULL,
	`product_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`delivery_note_quantity` integer
);

CREATE INDEX `stock_receipts_station_date` ON `stock_receipts` (`station_id`,`date`);
CREATE INDEX `stock_receipts_product_date` ON `stock_receipts` (`product_id`,`date`);