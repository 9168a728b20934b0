import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799530000000 implements MigrationInterface {
  name = 'InitialSchema1799530000000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "pending_revocations" (
                "refresh_token" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_851237872530e18c817c146db40" PRIMARY KEY ("refresh_token")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL,
                "provider" text NOT NULL,
                "subject" text NOT NULL,
                "name" text,
                "email" text,
                "apple_refresh_token" text,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_be626182217cbc1eefe0f6c7442" UNIQUE ("provider", "subject"),
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "token_hash" text NOT NULL,
                "user_id" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_abaa9e068cdd390bc5210f79884" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9cfe37d28c3b229a350e086d94" ON "sessions" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "used_identity_tokens" (
                "token_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_16fb7e9f11ef48443f8501c29d1" PRIMARY KEY ("token_hash")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "invites" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "code" text NOT NULL,
                "role" text NOT NULL,
                "station_ids" uuid array NOT NULL,
                "email" text,
                "created_by" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "used_by" uuid,
                "revoked_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "UQ_33fd8a248db1cd832baa8aa25bf" UNIQUE ("code"),
                CONSTRAINT "PK_fa12989e44af4a59b4ff73574bf" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_08583b1882195ae2674f839132" ON "invites" ("email")
        `);
    await queryRunner.query(`
            CREATE TABLE "rate_limits" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "PK_8cb6aa4831e3e775ccf370521db" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "photo_attachments" (
                "organisation_id" uuid NOT NULL,
                "photo_id" uuid NOT NULL,
                "record_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                CONSTRAINT "PK_6a7ba6f4c115cbf41cdf4be8663" PRIMARY KEY ("organisation_id", "photo_id", "record_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "receipt_photos" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "station_id" uuid NOT NULL,
                "uploaded_by" uuid NOT NULL,
                "uploaded_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "image" bytea NOT NULL,
                CONSTRAINT "PK_b6154abcadd731b4a84fd637d42" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "balances" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "business_date" date NOT NULL,
                "current_step" integer NOT NULL,
                "steps_done" integer array NOT NULL,
                "status" text NOT NULL,
                "cash_declared" bigint,
                "participant_ids" uuid array NOT NULL,
                "close_event_id" uuid,
                "closed_by" uuid,
                "closed_at" TIMESTAMP WITH TIME ZONE,
                "approved_by" uuid,
                "approved_at" TIMESTAMP WITH TIME ZONE,
                "reopen_reason" text,
                "total_sales" bigint,
                "total_expenses" bigint,
                "cash_expected" bigint,
                "flagged_line_count" integer,
                "variance_tolerance_pct" numeric,
                "summary" json,
                CONSTRAINT "UQ_2abc89d2800f33fa5f3783dcd59" UNIQUE ("organisation_id", "station_id", "business_date"),
                CONSTRAINT "PK_2ab59c06339d35b9b7b3e2a7698" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_78cac9865394a9075c19ab42bc" ON "balances" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE TABLE "balance_events" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "balance_id" uuid,
                "date" date,
                "type" text NOT NULL,
                "occurred_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "reason" text,
                "cash_declared" bigint,
                "close_event_id" uuid,
                "late_entry_event_id" uuid,
                "totals" json,
                "previous_totals" json,
                "target_entity" text,
                "target_record_id" uuid,
                "conflict" json,
                "late_entry" json,
                "resolved_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_009adb31f69cf70b130233fa42d" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1f5f00303b59f3b59cb1f80ab7" ON "balance_events" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9a0854e7430ee42a422339c5af" ON "balance_events" ("organisation_id", "target_record_id")
            WHERE type = 'late_entry'
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_85437e7015b6686d0da160e152" ON "balance_events" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "cash_movements" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "amount" bigint NOT NULL,
                "shift_id" uuid,
                "reference" text NOT NULL,
                "type" text NOT NULL,
                "receipt_photo_id" uuid,
                CONSTRAINT "PK_728d7b91d6be4a30678bf4fc564" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0863a5440fc6aad56558b5610f" ON "cash_movements" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_caf9042b30a5251697b709368d" ON "cash_movements" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "change_counters" (
                "organisation_id" uuid NOT NULL,
                "last_change_number" bigint NOT NULL,
                "last_commit_id" uuid NOT NULL,
                CONSTRAINT "PK_e916662d517a0f43cb729708f16" PRIMARY KEY ("organisation_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "commits" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                CONSTRAINT "PK_496fa58f8ad12f49f17b8e4b74c" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "customers" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "name" text NOT NULL,
                "note" text NOT NULL,
                "credit_limit" bigint,
                "archived" boolean NOT NULL,
                "amount_owed" bigint NOT NULL,
                CONSTRAINT "PK_a10ff9739d0eb700c4050f8b42d" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_feff5645ec7823562350aa3791" ON "customers" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e54660fa7bb83327ae8d64e654" ON "customers" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "customer_payments" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "amount" bigint NOT NULL,
                "shift_id" uuid,
                "reference" text NOT NULL,
                "payment_method" text NOT NULL,
                "customer_id" uuid NOT NULL,
                CONSTRAINT "PK_dc6f06c40b4b099da4a7ea3232d" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_296d63d5d02aee8b5e8fefc74a" ON "customer_payments" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_763a5aefb1987cdfb3fccf5585" ON "customer_payments" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "deleted_organisations" (
                "organisation_id" uuid NOT NULL,
                CONSTRAINT "PK_94a3cf4689db48d347626e6f2cc" PRIMARY KEY ("organisation_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "expenses" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid,
                "category" text NOT NULL,
                "amount" bigint NOT NULL,
                "note" text NOT NULL,
                "receipt_photo_id" uuid,
                "paid_from_drawer" boolean NOT NULL,
                "shift_id" uuid,
                CONSTRAINT "PK_525c4b7a883a8a079fce5ff8b42" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_58d3460d483c804a8a16bfa696" ON "expenses" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9339580ec8101179df95ed916c" ON "expenses" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "fuel_payments" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "amount" bigint NOT NULL,
                "shift_id" uuid,
                "reference" text NOT NULL,
                "payment_method" text NOT NULL,
                "customer_id" uuid,
                CONSTRAINT "PK_c8e77ab9bbf824e4787cc4962a1" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9cad87d0cb35a09d6f11ed7e3a" ON "fuel_payments" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_107b219dd92f1cf89f1b9b4557" ON "fuel_payments" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "member_syncs" (
                "organisation_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "last_synced_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ecd787ecda0408538d0464d897c" PRIMARY KEY ("organisation_id", "user_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "memberships" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "user_id" uuid NOT NULL,
                "role" text NOT NULL,
                "station_ids" uuid array NOT NULL,
                "team_id" uuid,
                "status" text NOT NULL,
                CONSTRAINT "UQ_4aa9948db96ef67c47d2968a121" UNIQUE ("organisation_id", "user_id"),
                CONSTRAINT "PK_e25a150df05bf659c1917a71142" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fa9e89a8b54e1c96f6e9305a52" ON "memberships" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7c1e2fdfed4f6838e0c05ae505" ON "memberships" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "meter_readings" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "nozzle_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "boundary" text NOT NULL,
                "price_change_id" uuid,
                "price_change_time" text,
                "shift_id" uuid,
                "reading" numeric NOT NULL,
                "unit_price" numeric NOT NULL,
                "test_return_volume" numeric NOT NULL,
                "meter_modulus" numeric,
                "replaced_meter_reading" numeric,
                "new_meter_reading" numeric,
                CONSTRAINT "PK_1f836a952a294e7211f5923ba00" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c7e268ebe49890997b56ed9d01" ON "meter_readings" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_5f303884245b8e680a6c81c44a" ON "meter_readings" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "nozzles" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "name" text NOT NULL,
                "archived" boolean NOT NULL,
                "initial_reading" numeric NOT NULL,
                "last_reading" numeric NOT NULL,
                "reading_date" date,
                "usual_daily_volume" numeric,
                CONSTRAINT "PK_da828daf028a8c75046345ca106" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_623b769f90cb9b6309d8b11574" ON "nozzles" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b3e274a82254b077bffe83a9f4" ON "nozzles" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "op_results" (
                "organisation_id" uuid NOT NULL,
                "op_id" uuid NOT NULL,
                "outcome" text NOT NULL,
                CONSTRAINT "PK_6f32229971c4b0a1dd139457f34" PRIMARY KEY ("organisation_id", "op_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "organisations" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "name" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "UQ_a477202db73d29212f5fb73cb76" UNIQUE ("organisation_id"),
                CONSTRAINT "PK_1f717466304308ff7dfd91ac61c" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_137796a0f015abf097255c23e2" ON "organisations" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE TABLE "price_changes" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "unit_price" numeric NOT NULL,
                "effective_date" date NOT NULL,
                "effective_time" text,
                CONSTRAINT "PK_b07b6e7471ba5c10f92ec22eb06" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4f3e0c24a2709b0fe068097743" ON "price_changes" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_13a12036c81a48f9cfb799bdc7" ON "price_changes" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "products" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "name" text NOT NULL,
                "category" text NOT NULL,
                "unit" text NOT NULL,
                "unit_price" numeric NOT NULL,
                "low_stock_threshold" numeric NOT NULL,
                "initial_stock" numeric NOT NULL,
                "archived" boolean NOT NULL,
                "current_stock" numeric NOT NULL,
                "stock_date" date,
                CONSTRAINT "PK_46abd454f9a173724b85703a6f9" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_818d631e111a352b3894565eef" ON "products" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c30d77bfca702170866f827ff7" ON "products" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sale_lines" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "amount" bigint NOT NULL,
                "shift_id" uuid,
                "reference" text NOT NULL,
                "product_id" uuid NOT NULL,
                "quantity" numeric NOT NULL,
                "unit_price" numeric NOT NULL,
                "payment_method" text NOT NULL,
                "customer_id" uuid,
                CONSTRAINT "PK_04e03a44d4b7e91be356cb91062" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_dd0fb494c896d75ad7ee475bdd" ON "sale_lines" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3b1825c3e1a653d0eaee9d449e" ON "sale_lines" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "shifts" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "cash_counted" bigint,
                "opened_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "handed_over_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_10029ff4a1563d02b29bdb8cf01" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e3281562c9062c8f3f4cf70435" ON "shifts" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e8d5f1f50bf14b9ca58ec1193d" ON "shifts" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "stations" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "name" text NOT NULL,
                "currency" text NOT NULL,
                "timezone" text NOT NULL,
                "variance_tolerance_pct" numeric NOT NULL,
                "archived" boolean NOT NULL,
                "extra_payment_methods" text array NOT NULL,
                "enabled_features" text array NOT NULL,
                "currency_locked" boolean NOT NULL,
                "carried_float" bigint NOT NULL,
                CONSTRAINT "PK_72daad591a65e5e41f981dfd082" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4402fa8e035aef6691d79fa878" ON "stations" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE TABLE "stock_costs" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "stock_receipt_id" uuid,
                "valuation_date" date,
                "unit_cost" numeric NOT NULL,
                CONSTRAINT "PK_9626d71d343952ed7957650368a" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6f2b9a1f16a43a78e817e55d29" ON "stock_costs" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d4c8a59ec7b432f56ef0e1f6ed" ON "stock_costs" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "stock_lines" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "date" date NOT NULL,
                "balance_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "closing_counted" numeric,
                "dips" json,
                "opening" numeric,
                "received" numeric,
                "sold" numeric,
                "variance" numeric,
                "closing_quantity" numeric,
                CONSTRAINT "PK_dea6675c08498119bd1f0655554" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_54abcdce49a3f938fbf9b8bdf7" ON "stock_lines" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_af3a71a0e911e064b866a7f674" ON "stock_lines" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "stock_receipts" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "quantity" numeric NOT NULL,
                "date" date NOT NULL,
                "note" text NOT NULL,
                "delivery_note_quantity" numeric,
                CONSTRAINT "PK_96c521f3cb45aef3d2d67314aa7" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_583711725025571780ddc6630c" ON "stock_receipts" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f36b716376d40c38b19f0cc4ba" ON "stock_receipts" ("organisation_id", "station_id", "date")
        `);
    await queryRunner.query(`
            CREATE TABLE "tanks" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "product_id" uuid NOT NULL,
                "name" text NOT NULL,
                "archived" boolean NOT NULL,
                "capacity" numeric NOT NULL,
                "calibration_table" json NOT NULL,
                "last_dip_volume" numeric,
                "dip_date" date,
                CONSTRAINT "PK_1db25a4ec4cdd2fc7c60345b325" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9f70e0766d4d7840d6dca8d866" ON "tanks" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9046b951ca1ed40e213fdcf8a7" ON "tanks" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "teams" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "station_id" uuid NOT NULL,
                "name" text NOT NULL,
                CONSTRAINT "PK_2f421c6c77689e5adcafaf51d51" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d2aab7bbfa5a09dd7f54181a0b" ON "teams" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_cd44a2635ccfa5fda1ab08e49a" ON "teams" ("organisation_id", "station_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "user_profiles" (
                "organisation_id" uuid NOT NULL,
                "id" uuid NOT NULL,
                "change_number" bigint NOT NULL,
                "version" integer NOT NULL,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "created_by" uuid NOT NULL,
                "updated_by" uuid NOT NULL,
                "last_op_id" uuid,
                "name" text,
                CONSTRAINT "PK_7481a76c22f9346a59f377ac97d" PRIMARY KEY ("organisation_id", "id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c7eef8d6249af06457c2ad5406" ON "user_profiles" ("organisation_id", "change_number")
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_86700aa5317ffba38e925f549ce" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "photo_attachments"
            ADD CONSTRAINT "FK_1b170f0e5e28cfbceb8c77be26a" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "receipt_photos"
            ADD CONSTRAINT "FK_858fd54e0ad9687d6dcf7394af5" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "balances"
            ADD CONSTRAINT "FK_a5b984467ba21a75d798b1cca98" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "balance_events"
            ADD CONSTRAINT "FK_6a0efb58fd1f37e656944ec8f5e" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_movements"
            ADD CONSTRAINT "FK_caf9042b30a5251697b709368db" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "change_counters"
            ADD CONSTRAINT "FK_e916662d517a0f43cb729708f16" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "commits"
            ADD CONSTRAINT "FK_a87c623fa48286b7bc52e90e7c6" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "customers"
            ADD CONSTRAINT "FK_e54660fa7bb83327ae8d64e6543" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "customer_payments"
            ADD CONSTRAINT "FK_763a5aefb1987cdfb3fccf5585d" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "expenses"
            ADD CONSTRAINT "FK_8d4f430c3bb6a0703ad14adbcd7" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "fuel_payments"
            ADD CONSTRAINT "FK_107b219dd92f1cf89f1b9b4557a" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "member_syncs"
            ADD CONSTRAINT "FK_b11b723550b129e872229d72167" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships"
            ADD CONSTRAINT "FK_55c59139e9136eb9a76ed30c6dc" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "meter_readings"
            ADD CONSTRAINT "FK_5f303884245b8e680a6c81c44ae" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "nozzles"
            ADD CONSTRAINT "FK_b3e274a82254b077bffe83a9f4d" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "op_results"
            ADD CONSTRAINT "FK_eaef3b5384be05e25a6cff357d2" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "price_changes"
            ADD CONSTRAINT "FK_13a12036c81a48f9cfb799bdc7d" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "products"
            ADD CONSTRAINT "FK_c30d77bfca702170866f827ff73" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sale_lines"
            ADD CONSTRAINT "FK_3b1825c3e1a653d0eaee9d449ee" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "shifts"
            ADD CONSTRAINT "FK_e8d5f1f50bf14b9ca58ec1193d2" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stations"
            ADD CONSTRAINT "FK_5642aaf2bdde9246b1116731c4d" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_costs"
            ADD CONSTRAINT "FK_d4c8a59ec7b432f56ef0e1f6ed6" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_lines"
            ADD CONSTRAINT "FK_af3a71a0e911e064b866a7f6742" FOREIGN KEY ("organisation_id", "station_id", "date") REFERENCES "balances"("organisation_id", "station_id", "business_date") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_receipts"
            ADD CONSTRAINT "FK_d61dcaae46b2d805fbe6ee19cfc" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "tanks"
            ADD CONSTRAINT "FK_9046b951ca1ed40e213fdcf8a71" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "teams"
            ADD CONSTRAINT "FK_cd44a2635ccfa5fda1ab08e49af" FOREIGN KEY ("organisation_id", "station_id") REFERENCES "stations"("organisation_id", "id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "user_profiles"
            ADD CONSTRAINT "FK_d10d4d83598e45ddeda23535d09" FOREIGN KEY ("organisation_id") REFERENCES "organisations"("organisation_id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "user_profiles" DROP CONSTRAINT "FK_d10d4d83598e45ddeda23535d09"
        `);
    await queryRunner.query(`
            ALTER TABLE "teams" DROP CONSTRAINT "FK_cd44a2635ccfa5fda1ab08e49af"
        `);
    await queryRunner.query(`
            ALTER TABLE "tanks" DROP CONSTRAINT "FK_9046b951ca1ed40e213fdcf8a71"
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_receipts" DROP CONSTRAINT "FK_d61dcaae46b2d805fbe6ee19cfc"
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_lines" DROP CONSTRAINT "FK_af3a71a0e911e064b866a7f6742"
        `);
    await queryRunner.query(`
            ALTER TABLE "stock_costs" DROP CONSTRAINT "FK_d4c8a59ec7b432f56ef0e1f6ed6"
        `);
    await queryRunner.query(`
            ALTER TABLE "stations" DROP CONSTRAINT "FK_5642aaf2bdde9246b1116731c4d"
        `);
    await queryRunner.query(`
            ALTER TABLE "shifts" DROP CONSTRAINT "FK_e8d5f1f50bf14b9ca58ec1193d2"
        `);
    await queryRunner.query(`
            ALTER TABLE "sale_lines" DROP CONSTRAINT "FK_3b1825c3e1a653d0eaee9d449ee"
        `);
    await queryRunner.query(`
            ALTER TABLE "products" DROP CONSTRAINT "FK_c30d77bfca702170866f827ff73"
        `);
    await queryRunner.query(`
            ALTER TABLE "price_changes" DROP CONSTRAINT "FK_13a12036c81a48f9cfb799bdc7d"
        `);
    await queryRunner.query(`
            ALTER TABLE "op_results" DROP CONSTRAINT "FK_eaef3b5384be05e25a6cff357d2"
        `);
    await queryRunner.query(`
            ALTER TABLE "nozzles" DROP CONSTRAINT "FK_b3e274a82254b077bffe83a9f4d"
        `);
    await queryRunner.query(`
            ALTER TABLE "meter_readings" DROP CONSTRAINT "FK_5f303884245b8e680a6c81c44ae"
        `);
    await queryRunner.query(`
            ALTER TABLE "memberships" DROP CONSTRAINT "FK_55c59139e9136eb9a76ed30c6dc"
        `);
    await queryRunner.query(`
            ALTER TABLE "member_syncs" DROP CONSTRAINT "FK_b11b723550b129e872229d72167"
        `);
    await queryRunner.query(`
            ALTER TABLE "fuel_payments" DROP CONSTRAINT "FK_107b219dd92f1cf89f1b9b4557a"
        `);
    await queryRunner.query(`
            ALTER TABLE "expenses" DROP CONSTRAINT "FK_8d4f430c3bb6a0703ad14adbcd7"
        `);
    await queryRunner.query(`
            ALTER TABLE "customer_payments" DROP CONSTRAINT "FK_763a5aefb1987cdfb3fccf5585d"
        `);
    await queryRunner.query(`
            ALTER TABLE "customers" DROP CONSTRAINT "FK_e54660fa7bb83327ae8d64e6543"
        `);
    await queryRunner.query(`
            ALTER TABLE "commits" DROP CONSTRAINT "FK_a87c623fa48286b7bc52e90e7c6"
        `);
    await queryRunner.query(`
            ALTER TABLE "change_counters" DROP CONSTRAINT "FK_e916662d517a0f43cb729708f16"
        `);
    await queryRunner.query(`
            ALTER TABLE "cash_movements" DROP CONSTRAINT "FK_caf9042b30a5251697b709368db"
        `);
    await queryRunner.query(`
            ALTER TABLE "balance_events" DROP CONSTRAINT "FK_6a0efb58fd1f37e656944ec8f5e"
        `);
    await queryRunner.query(`
            ALTER TABLE "balances" DROP CONSTRAINT "FK_a5b984467ba21a75d798b1cca98"
        `);
    await queryRunner.query(`
            ALTER TABLE "receipt_photos" DROP CONSTRAINT "FK_858fd54e0ad9687d6dcf7394af5"
        `);
    await queryRunner.query(`
            ALTER TABLE "photo_attachments" DROP CONSTRAINT "FK_1b170f0e5e28cfbceb8c77be26a"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_86700aa5317ffba38e925f549ce"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c7eef8d6249af06457c2ad5406"
        `);
    await queryRunner.query(`
            DROP TABLE "user_profiles"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cd44a2635ccfa5fda1ab08e49a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d2aab7bbfa5a09dd7f54181a0b"
        `);
    await queryRunner.query(`
            DROP TABLE "teams"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9046b951ca1ed40e213fdcf8a7"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9f70e0766d4d7840d6dca8d866"
        `);
    await queryRunner.query(`
            DROP TABLE "tanks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f36b716376d40c38b19f0cc4ba"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_583711725025571780ddc6630c"
        `);
    await queryRunner.query(`
            DROP TABLE "stock_receipts"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_af3a71a0e911e064b866a7f674"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_54abcdce49a3f938fbf9b8bdf7"
        `);
    await queryRunner.query(`
            DROP TABLE "stock_lines"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d4c8a59ec7b432f56ef0e1f6ed"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6f2b9a1f16a43a78e817e55d29"
        `);
    await queryRunner.query(`
            DROP TABLE "stock_costs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4402fa8e035aef6691d79fa878"
        `);
    await queryRunner.query(`
            DROP TABLE "stations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e8d5f1f50bf14b9ca58ec1193d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e3281562c9062c8f3f4cf70435"
        `);
    await queryRunner.query(`
            DROP TABLE "shifts"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3b1825c3e1a653d0eaee9d449e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_dd0fb494c896d75ad7ee475bdd"
        `);
    await queryRunner.query(`
            DROP TABLE "sale_lines"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c30d77bfca702170866f827ff7"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_818d631e111a352b3894565eef"
        `);
    await queryRunner.query(`
            DROP TABLE "products"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_13a12036c81a48f9cfb799bdc7"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4f3e0c24a2709b0fe068097743"
        `);
    await queryRunner.query(`
            DROP TABLE "price_changes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_137796a0f015abf097255c23e2"
        `);
    await queryRunner.query(`
            DROP TABLE "organisations"
        `);
    await queryRunner.query(`
            DROP TABLE "op_results"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b3e274a82254b077bffe83a9f4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_623b769f90cb9b6309d8b11574"
        `);
    await queryRunner.query(`
            DROP TABLE "nozzles"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_5f303884245b8e680a6c81c44a"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c7e268ebe49890997b56ed9d01"
        `);
    await queryRunner.query(`
            DROP TABLE "meter_readings"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7c1e2fdfed4f6838e0c05ae505"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fa9e89a8b54e1c96f6e9305a52"
        `);
    await queryRunner.query(`
            DROP TABLE "memberships"
        `);
    await queryRunner.query(`
            DROP TABLE "member_syncs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_107b219dd92f1cf89f1b9b4557"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9cad87d0cb35a09d6f11ed7e3a"
        `);
    await queryRunner.query(`
            DROP TABLE "fuel_payments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9339580ec8101179df95ed916c"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_58d3460d483c804a8a16bfa696"
        `);
    await queryRunner.query(`
            DROP TABLE "expenses"
        `);
    await queryRunner.query(`
            DROP TABLE "deleted_organisations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_763a5aefb1987cdfb3fccf5585"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_296d63d5d02aee8b5e8fefc74a"
        `);
    await queryRunner.query(`
            DROP TABLE "customer_payments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e54660fa7bb83327ae8d64e654"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_feff5645ec7823562350aa3791"
        `);
    await queryRunner.query(`
            DROP TABLE "customers"
        `);
    await queryRunner.query(`
            DROP TABLE "commits"
        `);
    await queryRunner.query(`
            DROP TABLE "change_counters"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_caf9042b30a5251697b709368d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0863a5440fc6aad56558b5610f"
        `);
    await queryRunner.query(`
            DROP TABLE "cash_movements"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_85437e7015b6686d0da160e152"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9a0854e7430ee42a422339c5af"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1f5f00303b59f3b59cb1f80ab7"
        `);
    await queryRunner.query(`
            DROP TABLE "balance_events"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_78cac9865394a9075c19ab42bc"
        `);
    await queryRunner.query(`
            DROP TABLE "balances"
        `);
    await queryRunner.query(`
            DROP TABLE "receipt_photos"
        `);
    await queryRunner.query(`
            DROP TABLE "photo_attachments"
        `);
    await queryRunner.query(`
            DROP TABLE "rate_limits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_08583b1882195ae2674f839132"
        `);
    await queryRunner.query(`
            DROP TABLE "invites"
        `);
    await queryRunner.query(`
            DROP TABLE "used_identity_tokens"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9cfe37d28c3b229a350e086d94"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TABLE "pending_revocations"
        `);
  }
}
