import {expect} from 'expect';

import type {ExportCapabilities} from '@/services/capabilities/exports';
import type {StorageCapabilities} from '@/services/capabilities/storage';

import type {Contract} from './contract';

type Subject = ExportCapabilities &
  Pick<StorageCapabilities, 'files' | 'createId'> & {
    /** Each sets what the user does in the next picker. */
    chooseEmptyDirectory: () => Promise<void>;
    chooseFile: (content: string) => Promise<void>;
    cancelPicker: () => Promise<void>;
  };

async function createUri({files, createId}: Subject, content?: string) {
  const uri = `${files.cacheUri}/${await createId()}`;
  if (content) await files.write(uri, content);
  return uri;
}

async function readContent({files}: Subject, uri: string) {
  return atob(await files.readBase64(uri));
}

async function pickRootUri(subject: Subject) {
  await subject.chooseEmptyDirectory();
  return (await subject.externalFiles.pickDirectory('write')).uri;
}

export const exportsContract: Contract<Subject> = {
  async 'a plan joins new bytes and source ranges in order'(subject) {
    const uri = await createUri(subject);
    await subject.streams.writePlan(uri, 0, {
      sourceUri: await createUri(subject, 'abcdef'),
      parts: [
        Uint8Array.of(49),
        {offset: 4, length: 2},
        Uint8Array.of(50, 51),
        {offset: 0, length: 1},
      ],
    });
    expect(await readContent(subject, uri)).toBe('1ef23a');
  },

  async 'a plan at a position keeps the bytes around it'(subject) {
    const uri = await createUri(subject, 'abcdef');
    const plan = {sourceUri: null, parts: [Uint8Array.of(49)]};
    await subject.streams.writePlan(uri, 2, plan);
    expect(await readContent(subject, uri)).toBe('ab1def');
  },

  async 'overlapping calls fill separate ranges of a new file'(subject) {
    const uri = await createUri(subject);
    const writeDigit = digit =>
      subject.streams.writePlan(uri, digit, {
        sourceUri: null,
        parts: [Uint8Array.of(48 + digit)],
      });
    await Promise.all([2, 0, 1].map(writeDigit));
    expect(await readContent(subject, uri)).toBe('012');
  },

  async 'a range past the end of the source rejects'(subject) {
    const sourceUri = await createUri(subject, 'abc');
    const plan = {sourceUri, parts: [{offset: 1, length: 3}]};
    await expect(
      subject.streams.writePlan(await createUri(subject), 0, plan),
    ).rejects.toBeDefined();
  },

  async 'computeCrc32 is the unsigned CRC-32 of a range'(subject) {
    const uri = await createUri(subject, '-123456789-');
    const range = {offset: 1, length: 9};
    expect(await subject.streams.computeCrc32(uri, range)).toBe(0xcbf43926);
  },

  async 'a cancelled directory picker gives null'(subject) {
    await subject.cancelPicker();
    expect(await subject.externalFiles.pickDirectory('write')).toBeNull();
  },

  async 'a written file is listed with its size and date under new parents'(
    subject,
  ) {
    const {externalFiles} = subject;
    const rootUri = await pickRootUri(subject);
    const name = '安藤 100% #1.jpg';
    await externalFiles.writeFile(
      rootUri,
      `a/b/${name}`,
      await createUri(subject, 'abc'),
    );
    expect(await externalFiles.listDirectory(rootUri, '')).toMatchObject([
      {name: 'a', isDirectory: true},
    ]);
    expect(await externalFiles.listDirectory(rootUri, 'a/b')).toEqual([
      {
        name,
        isDirectory: false,
        size: 3,
        modifiedAtMs: expect.closeTo(Date.now(), -5),
      },
    ]);
  },

  async 'a shorter file replaces the whole of an earlier one'(subject) {
    const rootUri = await pickRootUri(subject);
    for (const content of ['previous', 'new']) {
      await subject.externalFiles.writeFile(
        rootUri,
        'a.xmp',
        await createUri(subject, content),
      );
    }
    const uri = await createUri(subject);
    expect(await subject.externalFiles.readFile(rootUri, 'a.xmp', uri)).toBe(
      true,
    );
    expect(await readContent(subject, uri)).toBe('new');
  },

  async 'a missing directory is empty'(subject) {
    const rootUri = await pickRootUri(subject);
    expect(await subject.externalFiles.listDirectory(rootUri, 'a')).toEqual([]);
  },

  async 'reading a missing file gives false'(subject) {
    const rootUri = await pickRootUri(subject);
    const uri = await createUri(subject);
    expect(await subject.externalFiles.readFile(rootUri, 'a/b', uri)).toBe(
      false,
    );
  },

  async 'writing from a missing source rejects'(subject) {
    const rootUri = await pickRootUri(subject);
    const uri = await createUri(subject);
    await expect(
      subject.externalFiles.writeFile(rootUri, 'a', uri),
    ).rejects.toBeDefined();
  },

  async 'a chosen ZIP file arrives at the destination'(subject) {
    await subject.chooseFile('abc');
    const uri = await createUri(subject);
    expect(await subject.pickZipFile(uri)).toBe(true);
    expect(await readContent(subject, uri)).toBe('abc');
  },

  async 'a cancelled file picker gives false'(subject) {
    await subject.cancelPicker();
    expect(await subject.pickZipFile(await createUri(subject))).toBe(false);
  },
};
