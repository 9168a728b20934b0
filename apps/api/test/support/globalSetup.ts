import type { TestProject } from 'vitest/node';

import { createDataSource, runMigrations } from '../../src/database/dataSource';
import { createTestDatabase } from './testDatabase';

/** Migrates one template database per run; each test file copies it. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  try {
    const dataSource = await createDataSource(template.url).initialize();
    await runMigrations(dataSource).finally(() => dataSource.destroy());
  } catch (error) {
    await template.drop();
    throw error;
  }
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
