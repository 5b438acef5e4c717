/** The library is a directory, with one subdirectory for each album. */

import {copyFileSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import orderBy from 'lodash/orderBy';
import {Platform} from 'react-native';

import {toPath, toUri} from '../../support/nodeFiles';
import {createTemporaryDirectory} from '../../support/temporaryDirectory';
import {getPermission, requestPermission} from '../phoneState';

export const library = {
  directory: '',
  isAccessLimited: false,
  /** The names of files without an EXIF date. */
  undatedNames: [] as string[],
  /** The copies that the app has added. */
  savedPaths: [] as string[],
};

const toPermissionName = isWriteOnly =>
  isWriteOnly ? 'libraryWrite' : 'photos';

/** Limited access also has the status "granted". */
export async function getPermissionsAsync(isWriteOnly = false) {
  const response = await getPermission(toPermissionName(isWriteOnly));
  const privileges = library.isAccessLimited ? 'limited' : 'all';
  return {
    ...response,
    accessPrivileges: response.granted ? privileges : 'none',
  };
}

export async function requestPermissionsAsync(isWriteOnly = false) {
  await requestPermission(toPermissionName(isWriteOnly));
  return getPermissionsAsync(isWriteOnly);
}

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MODIFICATION_TIME: 'modificationTime',
  MEDIA_TYPE: 'mediaType',
};
export const MediaType = {IMAGE: 'image', VIDEO: 'video', AUDIO: 'audio'};

const MEDIA_TYPES = {'.mp4': MediaType.VIDEO, '.m4a': MediaType.AUDIO};

function createAsset(filePath: string) {
  const filename = path.basename(filePath);
  const modificationTime = Math.round(statSync(filePath).mtimeMs);
  const isUndated =
    Platform.OS === 'android' && library.undatedNames.includes(filename);
  return {
    id: `ph://${filePath}`,
    filename,
    mediaType: MEDIA_TYPES[path.extname(filePath)] ?? MediaType.IMAGE,
    creationTime: isUndated ? null : modificationTime,
    modificationTime,
    filePath,
  };
}

export async function readAlbums() {
  const {granted} = await getPermission('photos');
  if (!granted) throw new Error('Media Library permission is required');
  return readdirSync(library.directory).map(id => {
    const albumDirectory = path.join(library.directory, id);
    const assets = readdirSync(albumDirectory).map(name =>
      createAsset(path.join(albumDirectory, name)),
    );
    return {id, assets};
  });
}

export async function findAsset(assetId: string) {
  const assets = (await readAlbums()).flatMap(album => album.assets);
  const asset = assets.find(({id}) => id === assetId);
  if (!asset) throw new Error(`Asset not found: ${assetId}`);
  return asset;
}

export class Album {
  id: string;

  constructor(id: string) {
    this.id = id;
  }
}

export class Asset {
  id: string;

  constructor(id: string) {
    this.id = id;
  }

  static async create(uri: string) {
    const needsPermission = Platform.OS === 'ios' || !(Platform.Version >= 30);
    if (needsPermission && !(await getPermissionsAsync(true)).granted) {
      throw new Error('Media Library permission is required');
    }
    const name = path.basename(toPath(uri));
    if (!path.extname(name)) throw new Error(`File ${name} has no extension`);
    const savedPath = path.join(createTemporaryDirectory(), name);
    copyFileSync(toPath(uri), savedPath);
    library.savedPaths.push(savedPath);
  }

  async getUri() {
    const {mediaType, filePath} = await findAsset(this.id);
    const isReadable = Platform.OS !== 'ios' || mediaType !== MediaType.VIDEO;
    return toUri(isReadable ? filePath : `${filePath}.outside-the-sandbox`);
  }
}

export class Query {
  options = {matchesAsset: () => true};

  addOptions(options) {
    Object.assign(this.options, options);
    return this;
  }

  within = (field, values) =>
    this.addOptions({matchesAsset: asset => values.includes(asset[field])});
  orderBy = sort => this.addOptions({sort});
  album = album => this.addOptions({album});
  limit = limit => this.addOptions({limit});

  async exeForMetadata() {
    const {album, matchesAsset, sort, limit} = this.options;
    const assets = (await readAlbums())
      .filter(({id}) => !album || id === album.id)
      .flatMap(entry => entry.assets)
      .filter(matchesAsset);
    const direction = sort?.ascending ? 'asc' : 'desc';
    return orderBy(assets, asset => asset[sort?.key] ?? 0, direction).slice(
      0,
      limit,
    );
  }
}
