import { writeFileSync } from 'node:fs';

import { MIGRATION_MODULE_PATH, renderMigrationModule } from './migrationFiles';

writeFileSync(MIGRATION_MODULE_PATH, renderMigrationModule());
