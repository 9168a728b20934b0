import { inspect } from 'node:util';

import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { openNodeConnection } from '../../test/nodeConnection';
import { RecordingConnection } from '../../test/recordingConnection';
import { Database } from './Database';
import { NewerDatabaseError, StorageError } from './errors';
import { migrateDatabase } from './migrate';

const CREATE_TABLE = 'create table notes (text text unique);';

async function openDatabase(connection = openNodeConnection()) {
  const database = new Database(connection);
  await migrateDatabase(database, [CREATE_TABLE]);
  return database;
}

function insertNote(database: Database, text: string) {
  return database.runTransaction(({ db }) =>
    db.run(sql`insert into notes (text) values (${text})`),
  );
}

function listNotes(database: Database) {
  return database.runRead(({ db }) => db.values(sql`select * from notes`));
}

describe('Database', () => {
  it('runs a query that one read repeats only once', async () => {
    const connection = new RecordingConnection();
    const database = await openDatabase(connection);

    const statementCount = await connection.countStatements(() =>
      database.runRead(async ({ db }) => {
        await db.values(sql`select * from notes`);
        await db.values(sql`select * from notes`);
      }),
    );

    expect(statementCount).toBe(1);
  });

  it('separates the queries of one read by their parameters', async () => {
    const database = await openDatabase();

    const results = await database.runRead(async ({ db }) => [
      await db.values(sql`select ${1}`),
      await db.values(sql`select ${'1'}`),
    ]);

    expect(results).toEqual([[[1]], [['1']]]);
  });

  it('shows a write to the read that follows it', async () => {
    const database = await openDatabase();
    await listNotes(database);

    await insertNote(database, 'first');

    expect(await listNotes(database)).toEqual([['first']]);
  });

  it('hides the writes of a failing transaction from a concurrent read', async () => {
    const database = await openDatabase();

    const transaction = database.runTransaction(async ({ db }) => {
      await db.run(sql`insert into notes values ('first')`);
      throw new Error('task failed');
    });
    const notes = listNotes(database);

    await expect(transaction).rejects.toThrow('task failed');
    expect(await notes).toEqual([]);
  });

  it('runs concurrent transactions one after another', async () => {
    const database = await openDatabase();

    await Promise.all(['a', 'b'].map((text) => insertNote(database, text)));

    expect(await listNotes(database)).toEqual([['a'], ['b']]);
  });

  it('keeps bound values out of an error and its causes', async () => {
    const connection = new RecordingConnection();
    const database = await openDatabase(connection);
    connection.failingPattern = /insert/;

    const error = await insertNote(database, 'salary 4200').catch(
      (cause: unknown) => cause,
    );

    expect(error).toBeInstanceOf(StorageError);
    expect(inspect(error, { depth: null })).not.toContain('salary');
  });

  it('reports a full disk and stays usable', async () => {
    const connection = openNodeConnection();
    const database = await openDatabase(connection);
    await connection.execute('pragma max_page_count = 5');

    await expect(
      insertNote(database, 'x'.repeat(100_000)),
    ).rejects.toMatchObject({ code: 'disk_full' });
    await insertNote(database, 'short');

    expect(await listNotes(database)).toEqual([['short']]);
  });

  it('finishes a queued task before it closes, and refuses a later one', async () => {
    const database = await openDatabase();

    await Promise.all([insertNote(database, 'first'), database.close()]);

    await expect(listNotes(database)).rejects.toThrow('database is closed');
  });
});

describe('migrateDatabase', () => {
  it('applies only the missing migrations', async () => {
    const database = await openDatabase();
    await insertNote(database, 'first');

    await migrateDatabase(database, [
      CREATE_TABLE,
      'alter table notes add author text;',
    ]);

    expect(await listNotes(database)).toEqual([['first', null]]);
  });

  it('changes nothing when a migration fails', async () => {
    const database = await openDatabase();
    await insertNote(database, 'first');

    const migration = migrateDatabase(database, [
      CREATE_TABLE,
      'delete from notes;',
      'invalid;',
    ]);

    await expect(migration).rejects.toThrow(StorageError);
    expect(await listNotes(database)).toEqual([['first']]);
  });

  it('refuses a database from a newer version', async () => {
    await expect(migrateDatabase(await openDatabase(), [])).rejects.toThrow(
      NewerDatabaseError,
    );
  });
});
