import type {SqlConnection} from '@/services/capabilities/storage';
import {UserFacingError} from '@/utils/errors';

import {runInTransaction} from '../database';
import records from './001-records';
import browse from './002-browse';
import places from './003-places';
import sync from './004-sync';
import format2 from './005-format-2';
import analysis from './006-analysis';

/** Append only: `user_version` counts how many of these a database has run. */
const MIGRATIONS = [records, browse, places, sync, format2, analysis];

export async function migrateDatabase(
  connection: SqlConnection,
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount === MIGRATIONS.length) return;
  if (appliedCount > MIGRATIONS.length) {
    throw new UserFacingError(
      'This archive was saved by a newer version of Spolia. Update the app to open it.',
    );
  }
  const script = MIGRATIONS.slice(appliedCount).join('\n');
  await runInTransaction(connection, () =>
    connection.execute(`${script} PRAGMA user_version = ${MIGRATIONS.length}`),
  );
}
