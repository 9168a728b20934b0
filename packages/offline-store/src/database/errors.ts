/** The parts of SQLite's messages that hold no row data. */
const SAFE_MESSAGE_PATTERN =
  /(no such \w+|ambiguous column name|\w+ constraint failed): [\w.]+|syntax error|disk is full|disk I\/O error|disk image is malformed|database is (locked|closed)|readonly database|not a database/;

/** A failed SQLite call. It omits the driver's error, which can hold bound values. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: 'disk_full' | 'unknown';

  constructor(driverError: unknown) {
    const reason = SAFE_MESSAGE_PATTERN.exec(String(driverError))?.[0];
    super(`SQLite call failed: ${reason ?? 'unknown cause'}`);
    this.code = reason === 'disk is full' ? 'disk_full' : 'unknown';
  }
}

/** The database was migrated by a later version of the app. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(schemaVersion: number, supportedVersion: number) {
    super(
      `schema version ${schemaVersion} is above the supported version ${supportedVersion}`,
    );
  }
}
