import {expect} from 'expect';

import type {
  SqlValue,
  StorageCapabilities,
} from '@/services/capabilities/storage';

import type {Contract} from './contract';

type Subject = Pick<StorageCapabilities, 'databaseFiles'> & {
  /** Opens the database, runs one statement and closes it. */
  runStatement: (
    fileName: string,
    statement: string,
    parameters?: SqlValue[],
  ) => Promise<SqlValue[][]>;
};

/** `userVersion` tells one database from another. */
function writeDatabase(
  subject: Subject,
  fileName: string,
  userVersion: number,
) {
  return subject.runStatement(fileName, `PRAGMA user_version = ${userVersion}`);
}

async function readUserVersion(subject: Subject, fileName: string) {
  return (await subject.runStatement(fileName, 'PRAGMA user_version'))[0][0];
}

export const databaseFilesContract: Contract<Subject> = {
  async 'VACUUM INTO a path writes a database that opens by name'(subject) {
    await writeDatabase(subject, 'first.db', 1);
    const copyPath = await subject.databaseFiles.getPath('copy.db');
    await subject.runStatement('first.db', 'VACUUM INTO ?', [copyPath]);
    expect(await readUserVersion(subject, 'copy.db')).toBe(1);
  },

  async 'a database has a size until it is removed'(subject) {
    const {databaseFiles} = subject;
    await writeDatabase(subject, 'first.db', 1);
    expect(await databaseFiles.getSize('first.db')).toBeGreaterThan(0);
    await databaseFiles.remove('first.db');
    expect(await databaseFiles.getSize('first.db')).toBeNull();
  },

  async 'removing a missing database is accepted'({databaseFiles}) {
    await expect(databaseFiles.remove('missing.db')).resolves.toBeUndefined();
  },

  async 'a move replaces the destination and leaves no source'(subject) {
    await writeDatabase(subject, 'first.db', 1);
    await writeDatabase(subject, 'second.db', 2);
    await subject.databaseFiles.move('first.db', 'second.db');
    expect(await readUserVersion(subject, 'second.db')).toBe(1);
    expect(await subject.databaseFiles.getSize('first.db')).toBeNull();
  },
};
