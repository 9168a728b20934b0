import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddMeterShift1799545870058 implements MigrationInterface {
  name = 'AddMeterShift1799545870058';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "shifts"
            ADD "meter_shift_id" uuid
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "shifts" DROP COLUMN "meter_shift_id"
        `);
  }
}
