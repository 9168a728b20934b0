import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { openNodeConnection } from '../../test/nodeConnection';
import { Database } from './Database';
import { insertRows } from './insertRows';
import { selectRows } from './selectRows';

// stationId and deletedAt are shared fields.
const notes = sqliteTable('notes', {
  stationId: text().notNull(),
  deletedAt: text(),
  note: text(),
  amount: integer(),
  content: text({ mode: 'json' }),
});

const rowArbitrary = fc.record({
  stationId: fc.constantFrom('first', '["second"]'),
  deletedAt: fc.constantFrom(null, null, '', 'null'),
  note: fc.option(fc.string({ unit: 'grapheme' })),
  amount: fc.option(fc.maxSafeInteger()),
  content: fc.constantFrom(null, 'text', [1, '"'], { key: null }),
});

it('stores every value, and the rows in their order', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary), async (rows) => {
      const database = new Database(openNodeConnection());

      const storedRows = await database.runTransaction(async (session) => {
        await session.connection.execute(
          'create table notes (station_id text, deleted_at text, note text, amount integer, content text)',
        );
        await insertRows(session, notes, rows);
        return selectRows(session.db, notes, { orderBy: sql`rowid` });
      });

      expect(storedRows).toEqual(rows);
    }),
  );
});
