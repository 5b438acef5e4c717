import {readFileSync, utimesSync} from 'node:fs';

import {expect} from 'expect';

import type {Device} from '@/services/capabilities/device';
import type {IncomingFile} from '@/services/capabilities/imports';

import {drawMarker} from '../support/importFixtures';
import {writeTestFiles} from '../support/importTestFiles';
import {createTemporaryDirectory} from '../support/temporaryDirectory';
import type {Contract} from './contract';

type Subject = Pick<
  Device,
  | 'files'
  | 'permissions'
  | 'pickers'
  | 'photoLibrary'
  | 'pasteImage'
  | 'images'
  | 'setKeepAwake'
> & {
  /** Sets the user's answer to the next picker. No paths means Cancel. */
  answerPicker: (paths: string[]) => unknown;
  /** Each subdirectory of `directory` is an album. */
  setLibrary: (directory: string) => unknown;
  /** Shares from another app, and resolves to what a subscriber receives. */
  receiveShare: (
    paths: string[],
    text?: string,
  ) => Promise<{files: IncomingFile[]; text: string}>;
  /** Copies a PNG file's content, or text for null. */
  setClipboard: (image: Buffer | null) => unknown;
  /** Runs `saveFile`, and resolves to the path of the library's copy. */
  receiveSavedFile: (saveFile: () => Promise<void>) => Promise<string>;
};

const CONTENTS = {'Łódź 1.jpg': 'first', 'b.png': 'second'};

async function readText({files}: Subject, uri: string) {
  const copyUri = `${files.cacheUri}/copy`;
  await files.copy(uri, copyUri);
  return Buffer.from(await files.readBase64(copyUri), 'base64').toString();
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

  async 'a video and a photo resolve to readable files'(subject) {
    const {photoLibrary} = subject;
    await openLibrary(subject);
    const assets = await photoLibrary.listAssets({limit: 2});
    const assetFiles = await Promise.all(
      assets.map(asset => photoLibrary.getFile(asset)),
    );
    expect(await readContents(subject, assetFiles)).toEqual({
      'c.mp4': 'c',
      'b.jpg': 'b',
    });
  },

  async 'a deleted asset is rejected'(subject) {
    await openLibrary(subject);
    const asset = {assetId: 'ph://0', name: 'a.jpg', kind: 'photo'} as const;
    await expect(subject.photoLibrary.getFile(asset)).rejects.toThrow();
  },

  async 'a saved file reaches the library byte for byte'(subject) {
    const uri = `${subject.files.cacheUri}/saved.jpg`;
    await subject.files.write(uri, 'saved');
    await subject.permissions.request('libraryWrite');
    const savedPath = await subject.receiveSavedFile(() =>
      subject.photoLibrary.saveFile(uri),
    );
    expect(readFileSync(savedPath, 'utf8')).toBe('saved');
  },

  async 'a copied picture is pasted as a temporary file'(subject) {
    await subject.setClipboard(await drawMarker().png().toBuffer());
    const {uri, isTemporary} = await subject.pasteImage();
    const {width} = await subject.images.readPixels(uri, 100);
    expect({width, isTemporary}).toEqual({width: 64, isTemporary: true});
  },

  async 'a clipboard without a picture pastes null'(subject) {
    await subject.setClipboard(null);
    expect(await subject.pasteImage()).toBeNull();
  },

  async 'a share gives the files’ names and bytes'(subject) {
    const share = await subject.receiveShare(writeTestFiles(CONTENTS));
    expect(await readContents(subject, share.files)).toEqual(CONTENTS);
  },

  async 'a link arrives with the file that it was shared with'(subject) {
    const text = 'https://example.org/Łódź';
    const paths = writeTestFiles({'a.pdf': 'a'});
    expect(await subject.receiveShare(paths, text)).toMatchObject({
      files: [{name: 'a.pdf'}],
      text,
    });
  },

  async 'keep-awake can be turned off while it is off'({setKeepAwake}) {
    await expect(setKeepAwake(false)).resolves.toBeUndefined();
  },
};
