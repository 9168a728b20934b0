import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddOpeningDebtAndUnitLock1799542086733 implements MigrationInterface {
  name = 'AddOpeningDebtAndUnitLock1799542086733';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "customers"
            ADD "opening_debt" json
        `);
    await queryRunner.query(`
            ALTER TABLE "products"
            ADD "unit_locked" boolean NOT NULL DEFAULT false
        `);
    await queryRunner.query(`
            UPDATE "products" SET "unit_locked" = true
            WHERE ("organisation_id", "id") IN (
                SELECT "organisation_id", "id" FROM "products" WHERE "stock_date" IS NOT NULL
                UNION SELECT "organisation_id", "product_id" FROM "sale_lines"
                UNION SELECT "organisation_id", "product_id" FROM "stock_lines" WHERE "closing_counted" IS NOT NULL
                UNION SELECT "organisation_id", "product_id" FROM "stock_receipts"
                UNION SELECT "organisation_id", "product_id" FROM "nozzles"
                UNION SELECT "organisation_id", "product_id" FROM "tanks"
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "products" DROP COLUMN "unit_locked"
        `);
    await queryRunner.query(`
            ALTER TABLE "customers" DROP COLUMN "opening_debt"
        `);
  }
}
