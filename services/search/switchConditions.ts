import {sql, type SQL} from 'drizzle-orm';

import type {OptionalField} from '@/constants/fields';
import {indexSettings} from '@/services/database/schema/search';

export const COLUMN_FILTER = sql`(SELECT columnFilter FROM ${indexSettings})`;

export function buildEnabledCondition(field: OptionalField): SQL {
  return sql`(SELECT NOT instr(disabledFields, ${JSON.stringify(field)}) FROM ${indexSettings})`;
}
