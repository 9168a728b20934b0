import { openOfflineStore, getLocalValue } from '@forecount/offline-store';
import { MemoryPhotoFiles } from '@forecount/offline-store/test/memoryPhotoFiles';

import { openStatements } from '@/test/nativeSqliteModule';

import { openDatabase } from './database';

/** A shared connection would also register with the developer tools. */
function openConnection() {
  return openDatabase('test.db', { useNewConnection: true });
}

async function createTable() {
  const connection = await openConnection();
  await connection.execute(
    'create table items (amount integer unique, note text)',
  );
  return connection;
}

beforeEach(() => openStatements.clear());

it('binds and returns large integers, text and null', async () => {
  const connection = await createTable();
  const rows = [
    [Number.MIN_SAFE_INTEGER, 'l’été ⛽'],
    [0, ''],
    [Number.MAX_SAFE_INTEGER, null],
  ];

  for (const row of rows) {
    await connection.run('insert into items values (?, ?)', row);
  }

  expect(await connection.query('select * from items', [])).toEqual(rows);
});

it('keeps columns that share a name', async () => {
  const connection = await openConnection();

  expect(await connection.query('select 1 id, 2 id', [])).toEqual([[1, 2]]);
});

it('returns no row for an empty result', async () => {
  const connection = await createTable();

  expect(await connection.query('select * from items', [])).toEqual([]);
});

it('prepares a repeated statement once', async () => {
  const connection = await openConnection();

  await connection.query('select ?', [1]);

  expect(await connection.query('select ?', [2])).toEqual([[2]]);
  expect(openStatements.size).toBe(1);
});

it('finalises its statements when it closes', async () => {
  const connection = await openConnection();
  await connection.query('select 1', []);

  await connection.close();

  expect(openStatements.size).toBe(0);
});

it("finalises a failed statement and rejects with the statement's own error", async () => {
  const connection = await createTable();

  await expect(
    connection.run('insert into items (amount) values (?), (?)', [1, 1]),
  ).rejects.toMatchObject({ message: expect.stringContaining('UNIQUE') });
  expect(openStatements.size).toBe(0);
});

it('migrates and runs the offline store', async () => {
  const store = await openOfflineStore({
    connection: await openConnection(),
    photoFiles: new MemoryPhotoFiles(),
    userId: 'user',
    organisationId: 'organisation',
  });

  await store.setLocalValue('draft', { amount: 9_999_999_999 });

  expect(await store.read(getLocalValue, 'draft')).toEqual({
    amount: 9_999_999_999,
  });
});
