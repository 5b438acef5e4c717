import sumBy from 'lodash/sumBy';

import type {Archive} from '@/services/archive/archive';
import type {ImportSource} from '@/services/capabilities/imports';
import {isOneOf} from '@/services/database/bulkSql';
import {items} from '@/services/database/schema/records';

import {getAvailableBytes} from './stagingArea';

/** A temporary copy is moved, and a library asset's size is not known yet. */
function getCopySize(source: ImportSource): number {
  return 'uri' in source && !source.isTemporary ? (source.size ?? 0) : 0;
}

/** An estimate. Each file is checked again before it is copied. */
export async function hasSpaceForImport(
  archive: Archive,
  sources: ImportSource[],
): Promise<boolean> {
  const availableBytes = await getAvailableBytes(archive);
  if (sumBy(sources, getCopySize) <= availableBytes) return true;

  // A repeated import needs no space for the files that it added before.
  const names = sources.map(source => source.name);
  const rows = await archive.db
    .selectDistinct({name: items.importedName})
    .from(items)
    .where(isOneOf(items.importedName, names));
  const importedNames = new Set(rows.map(row => row.name));
  const newSources = sources.filter(source => !importedNames.has(source.name));
  return sumBy(newSources, getCopySize) <= availableBytes;
}
