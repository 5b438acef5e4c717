import {utimesSync} from 'node:fs';

import {expect} from 'expect';

import type {Device} from '@/services/capabilities/device';
import type {IncomingFile} from '@/services/capabilities/imports';

import {writeTestFiles} from '../support/importTestFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';
import type {Contract} from './contract';

type Subject = Pick<
  Device,
  'files' | 'permissions' | 'pickers' | 'photoLibrary' | 'setKeepAwake'
> & {
  /** Sets the user's answer to the next picker. No paths means Cancel. */
  answerPicker: (paths: string[]) => unknown;
  /** Each subdirectory of `directory` is an album. */
  setLibrary: (directory: string) => unknown;
  /** Shares from another app, and resolves to what a subscriber receives. */
  receiveShare: (paths: string[]) => Promise<IncomingFile[]>;
};

const CONTENTS = {'Łódź 1.jpg': 'first', 'b.png': 'second'};

async function readText({files}: Subject, uri: string) {
  return Buffer.from(await files.readBase64(uri), 'base64').toString();
}

async function readContents(subject: Subject, incomingFiles: IncomingFile[]) {
  const contents = {};
  for (const {name, uri} of incomingFiles) {
    contents[name] = await readText(subject, uri);
  }
  return contents;
}

async function openLibrary({permissions, photoLibrary, setLibrary}: Subject) {
  const directory = createTemporaryDirectory();
  const paths = writeTestFiles(
    {'Porto/a.jpg': 'a', 'Oslo/b.jpg': 'b', 'Porto/c.mp4': 'c'},
    directory,
  );
  paths.forEach((filePath, index) => utimesSync(filePath, 1, index + 1));
  await permissions.request('photos');
  setLibrary(directory);
  return photoLibrary.listAlbums();
}

export const importsContract: Contract<Subject> = {
  async 'both pickers give the chosen files’ names and bytes'(subject) {
    for (const method of ['pickPhotos', 'pickFiles']) {
      subject.answerPicker(writeTestFiles(CONTENTS));
      const pickedFiles = await subject.pickers[method]();
      expect(await readContents(subject, pickedFiles)).toEqual(CONTENTS);
    }
  },

  async 'a cancelled picker gives no files'({pickers, answerPicker}) {
    for (const method of ['pickPhotos', 'pickFiles']) {
      answerPicker([]);
      expect(await pickers[method]()).toEqual([]);
    }
  },

  async 'the library rejects without the permission'({photoLibrary}) {
    await expect(photoLibrary.listAlbums()).rejects.toThrow(/permission/);
  },

  async 'an album lists its own assets, newest first'(subject) {
    const albums = await openLibrary(subject);
    const {id, assetCount} = albums.find(album => album.title === 'Porto');
    expect(assetCount).toBe(2);
    expect(await subject.photoLibrary.listAssets({albumId: id})).toMatchObject([
      {name: 'c.mp4', kind: 'video', createdAtMs: 3000},
      {name: 'a.jpg', kind: 'photo', createdAtMs: 1000},
    ]);
  },

  async 'a limit keeps the newest assets of the whole library'(subject) {
    await openLibrary(subject);
    const assets = await subject.photoLibrary.listAssets({limit: 2});
    expect(assets.map(asset => asset.name)).toEqual(['c.mp4', 'b.jpg']);
  },

  async 'an asset resolves to a readable file'(subject) {
    await openLibrary(subject);
    const [{assetId}] = await subject.photoLibrary.listAssets({});
    const uri = await subject.photoLibrary.getFileUri(assetId);
    expect(await readText(subject, uri)).toBe('c');
  },

  async 'a deleted asset is rejected'(subject) {
    await openLibrary(subject);
    await expect(subject.photoLibrary.getFileUri('ph://0')).rejects.toThrow();
  },

  async 'a share gives the files’ names and bytes'(subject) {
    const sharedFiles = await subject.receiveShare(writeTestFiles(CONTENTS));
    expect(await readContents(subject, sharedFiles)).toEqual(CONTENTS);
  },

  async 'keep-awake can be turned off while it is off'({setKeepAwake}) {
    await expect(setKeepAwake(false)).resolves.toBeUndefined();
  },
};
