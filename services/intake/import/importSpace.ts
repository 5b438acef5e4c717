import sumBy from 'lodash/sumBy';

import type {Archive} from '@/services/archive/archive';
import {filterStoredValues} from '@/services/archive/importedItems';

import type {SourceFile} from './sources/sourceFile';
import {getAvailableBytes} from './stagingArea';

const sumCopySizes = (sources: SourceFile[]) =>
  sumBy(sources, source => source.copySize ?? 0);

/** An estimate. Each file is checked again before it is copied. */
export async function hasSpaceForImport(
  archive: Archive,
  sources: SourceFile[],
): Promise<boolean> {
  const availableBytes = await getAvailableBytes(archive);
  if (sumCopySizes(sources) <= availableBytes) return true;

  // A repeated import needs no space for the files that it added before.
  const names = sources.map(source => source.name);
  const importedNames = await filterStoredValues(
    archive,
    'importedName',
    names,
  );
  const newSources = sources.filter(source => !importedNames.has(source.name));
  return sumCopySizes(newSources) <= availableBytes;
}
