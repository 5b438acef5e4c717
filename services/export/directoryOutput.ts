/** Writes items into a directory that may hold an earlier attempt's files. */

import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';

import type {Services} from '@/services/services';
import {createNameAllocator, removeExtension} from '@/utils/fileNames';

import {createDirectoryDestination} from './destinations';
import {runWithTemporaryUri} from './temporaryUri';
import type {Output} from './writeItems';
import {writePlan} from './writePlan';

/**
 * A file that is there already is not written again, and one that was cut short
 * is completed. No other file is replaced.
 */
export async function openDirectoryOutput(
  services: Services<'streams' | 'externalFiles'>,
  rootUri: string,
  signal: AbortSignal | undefined,
): Promise<Output> {
  const {archive} = services;
  const {externalFiles, streams} = services.device;
  const directory = createDirectoryDestination(
    services,
    {rootUri, prefix: ''},
    signal,
  );
  const entries = await externalFiles.listDirectory(rootUri, '');
  const files = entries.filter(entry => !entry.isDirectory);
  const filesBySize = groupBy(files, 'size');
  const unclaimedNames = new Set(files.map(({name}) => name));
  const allocateStem = createNameAllocator(
    entries.map(({name}) => removeExtension(name)),
  );

  const readChecksum = memoize((name: string) =>
    runWithTemporaryUri(archive, async uri => {
      if (!(await externalFiles.readFile(rootUri, name, uri))) return null;
      const length = (await archive.files.getInfo(uri))?.size ?? 0;
      return {
        length,
        crc32: await streams.computeCrc32(uri, {offset: 0, length}),
      };
    }),
  );

  /** The first of `names` whose content is the file at `uri`, or its start. */
  async function claimCopy(names: string[], uri: string, size: number) {
    for (const name of names) {
      const copy = unclaimedNames.has(name) && (await readChecksum(name));
      if (!copy || copy.length > size) continue;
      const crc32 = await streams.computeCrc32(uri, {
        offset: 0,
        length: copy.length,
      });
      if (crc32 === copy.crc32 && unclaimedNames.delete(name)) {
        return {name, isComplete: copy.length === size};
      }
    }
    return null;
  }

  return {
    writeItem: (name, {plan, extension}, {fileStem}) =>
      runWithTemporaryUri(archive, async uri => {
        const size = await writePlan(streams, uri, plan, {signal});
        // Another selection may have given the same file another suffix.
        const similarNames = (filesBySize[size] ?? [])
          .map(file => file.name)
          .filter(other => other.startsWith(fileStem));
        const copy = await claimCopy([...similarNames, name], uri, size);
        if (copy?.isComplete) return;
        const path =
          copy?.name ??
          `${allocateStem(fileStem, removeExtension(name))}.${extension}`;
        await directory.copyFile(path, uri, size);
      }),
  };
}
