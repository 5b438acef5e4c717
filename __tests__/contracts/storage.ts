import {expect} from 'expect';

import type {StorageCapabilities} from '@/services/capabilities/storage';
import {joinUri} from '@/utils/uri';

import type {Contract} from './contract';

type Subject = Omit<StorageCapabilities, 'preferences'>;

async function createFile(
  {files, createId}: Subject,
  content = 'abc',
  name = 'a.txt',
) {
  const directoryUri = joinUri(files.cacheUri, await createId(), 'nested');
  await files.createDirectory(directoryUri);
  const uri = joinUri(directoryUri, name);
  await files.write(uri, content);
  return {directoryUri, uri};
}

async function readText({files}: Subject, uri: string, range?) {
  return String.fromCharCode(...(await files.readBytes(uri, range)));
}

export const fileStoreContract: Contract<Subject> = {
  async 'a shorter write replaces the whole file'(subject) {
    const {uri} = await createFile(subject, 'abcdef');
    await subject.files.write(uri, new Uint8Array([120]));
    expect(await readText(subject, uri)).toBe('x');
  },

  async 'a range past the end gives the bytes that exist'(subject) {
    const {uri} = await createFile(subject, 'abcdef');
    expect(await readText(subject, uri, {offset: 4, length: 10})).toBe('ef');
  },

  async 'reading a missing file rejects'({files}) {
    await expect(
      files.readBytes(`${files.cacheUri}/missing`),
    ).rejects.toBeDefined();
  },

  async 'getInfo gives the size in bytes'(subject) {
    const {uri} = await createFile(subject, 'Łódź');
    expect(await subject.files.getInfo(uri)).toMatchObject({size: 7});
  },

  async 'getInfo is null for a missing file'({files}) {
    expect(await files.getInfo(`${files.cacheUri}/missing/a`)).toBeNull();
  },

  async 'listNames decodes names'(subject) {
    const name = '安藤 100% #1.jpg';
    const {directoryUri} = await createFile(subject, 'abc', name);
    expect(await subject.files.listNames(directoryUri)).toEqual([name]);
  },

  async 'move replaces the destination and removes the source'(subject) {
    const source = await createFile(subject, 'new');
    const destination = await createFile(subject, 'previous');
    await subject.files.move(source.uri, destination.uri);
    expect(await readText(subject, destination.uri)).toBe('new');
    expect(await subject.files.getInfo(source.uri)).toBeNull();
  },

  async 'copy replaces the destination and keeps the source'(subject) {
    const source = await createFile(subject, 'new');
    const destination = await createFile(subject, 'previous');
    await subject.files.copy(source.uri, destination.uri);
    expect(await readText(subject, destination.uri)).toBe('new');
    expect(await readText(subject, source.uri)).toBe('new');
  },

  async 'remove deletes a directory tree and accepts a second call'(subject) {
    const {directoryUri, uri} = await createFile(subject);
    await subject.files.remove(directoryUri);
    await subject.files.remove(directoryUri);
    expect(await subject.files.getInfo(uri)).toBeNull();
  },

  async 'computeHash is SHA-256'(subject) {
    const {uri} = await createFile(subject, 'abc');
    expect(await subject.files.computeHash(uri)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  },

  async 'readBase64 has no data URL prefix'(subject) {
    const {uri} = await createFile(subject, 'abc');
    expect(await subject.files.readBase64(uri)).toBe('YWJj');
  },

  async 'getFreeBytes is positive'({files}) {
    expect(await files.getFreeBytes()).toBeGreaterThan(0);
  },
};

export const databaseContract: Contract<Subject> = {
  async 'query binds parameters and returns rows as arrays'(subject) {
    const connection = await subject.openDatabase(`${subject.createId()}.db`);
    const rows = await connection.query('SELECT ? AS a, ? AS b, ? AS c', [
      "'ż",
      1.5,
      null,
    ]);
    expect(rows).toEqual([["'ż", 1.5, null]]);
  },

  async 'query binds bytes, which can be read as UTF-8 text'(subject) {
    const connection = await subject.openDatabase(`${subject.createId()}.db`);
    const rows = await connection.query('SELECT CAST(? AS TEXT)', [
      new TextEncoder().encode('Łódź'),
    ]);
    expect(rows).toEqual([['Łódź']]);
  },

  async 'a failed statement rejects and leaves the connection usable'(subject) {
    const connection = await subject.openDatabase(`${subject.createId()}.db`);
    await expect(
      connection.query('SELECT * FROM missing', []),
    ).rejects.toBeDefined();
    expect(await connection.query('SELECT 1', [])).toEqual([[1]]);
  },
};

export const preferencesContract: Contract<StorageCapabilities> = {
  async 'a stored value is read back'({preferences}) {
    await preferences.setItem('contract', 'value');
    expect(await preferences.getItem('contract')).toBe('value');
  },

  async 'an unknown key is null'({preferences}) {
    expect(await preferences.getItem('unknown')).toBeNull();
  },
};
