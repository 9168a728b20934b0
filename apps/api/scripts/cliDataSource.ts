import { z } from 'zod';

import { createDataSource } from '../src/database/dataSource';

// The TypeORM CLI takes its data source from a module's export.
export default createDataSource(z.url().parse(process.env.DATABASE_URL));
