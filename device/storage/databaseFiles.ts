import type {DatabaseFiles, FileStore} from '@/services/capabilities/storage';
import {joinUri} from '@/utils/uri';

const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

export function createDatabaseFiles(
  files: FileStore,
  directoryPath: string,
): DatabaseFiles {
  const getPath = (fileName: string) => `${directoryPath}/${fileName}`;
  const getUri = (fileName: string) =>
    joinUri('file:/', ...getPath(fileName).split('/'));

  async function removeJournals(fileName: string) {
    for (const suffix of JOURNAL_SUFFIXES) {
      await files.remove(getUri(fileName + suffix));
    }
  }

  return {
    getPath,
    getSize: async fileName =>
      (await files.getInfo(getUri(fileName)))?.size ?? null,

    async move(sourceName, destinationName) {
      // First, because SQLite would apply them to the database that moves in.
      await removeJournals(destinationName);
      await files.move(getUri(sourceName), getUri(destinationName));
      for (const suffix of JOURNAL_SUFFIXES) {
        const journalUri = getUri(sourceName + suffix);
        if (await files.getInfo(journalUri)) {
          await files.move(journalUri, getUri(destinationName + suffix));
        }
      }
    },

    async remove(fileName) {
      await removeJournals(fileName);
      await files.remove(getUri(fileName));
    },
  };
}
