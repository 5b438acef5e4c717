/** The library is a directory, with one subdirectory for each album. */

import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import orderBy from 'lodash/orderBy';

import {toUri} from '../../support/nodeFiles';
import {getPermission, requestPermission} from '../phoneState';

export const getPermissionsAsync = () => getPermission('photos');
export const requestPermissionsAsync = () => requestPermission('photos');

export const AssetField = {
  CREATION_TIME: 'creationTime',
  MEDIA_TYPE: 'mediaType',
};
export const MediaType = {IMAGE: 'image', VIDEO: 'video', AUDIO: 'audio'};

const MEDIA_TYPES = {'.mp4': MediaType.VIDEO, '.m4a': MediaType.AUDIO};

export const library = {directory: ''};

function createAsset(filePath: string) {
  return {
    id: `ph://${filePath}`,
    filename: path.basename(filePath),
    mediaType: MEDIA_TYPES[path.extname(filePath)] ?? MediaType.IMAGE,
    creationTime: Math.round(statSync(filePath).mtimeMs),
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

  async getUri() {
    const assets = await new Query().exeForMetadata();
    const asset = assets.find(({id}) => id === this.id);
    if (!asset) throw new Error(`Asset not found: ${this.id}`);
    return toUri(asset.filePath);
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
    return orderBy(assets, sort?.key, direction).slice(0, limit);
  }
}
