import {sql} from 'drizzle-orm';

import {RECORD_TYPES, type RecordType} from '@/services/records/records';

import {isOneOf} from './bulkSql';
import type {Database} from './database';
import {RECORD_TABLES} from './schema/records';
import {getSettings} from './settingsRecord';

export type RecordReference = {type: RecordType; id: string};

/** The active records that have a replaced edit of a field which is switched on. */
export async function listConflictedRecords(
  db: Database,
): Promise<RecordReference[]> {
  const {disabledFields} = await getSettings(db);
  const selects = RECORD_TYPES.map(
    type => sql`
      SELECT ${type} AS recordType, id FROM ${RECORD_TABLES[type]}
      WHERE replacedSwitches IS NOT NULL AND EXISTS (
        SELECT 1 FROM json_each(replacedSwitches) AS switch
        WHERE NOT ${isOneOf(sql`switch.value`, disabledFields)})`,
  );
  const rows = await db.values<[RecordType, string]>(
    sql.join(selects, sql` UNION ALL `),
  );
  return rows.map(([type, id]) => ({type, id}));
}
