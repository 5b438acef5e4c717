/** Runs the real export and restore services against real directories. */

import {existsSync, mkdirSync, readdirSync, readFileSync} from 'node:fs';
import {copyFile} from 'node:fs/promises';
import path from 'node:path';

import type {ExternalFiles} from '@/services/capabilities/exports';
import {shareItem} from '@/services/export/exportSelection';
import {addItem} from '@/services/intake/addItem';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {openByteReader} from '@/services/metadata/containers/byteReader';
import {readMetadata} from '@/services/metadata/readMetadata';
import type {Item} from '@/services/records/records';

import {listEntries} from './listEntries';
import {toPath, toUri} from './nodeFiles';
import {nodeStreams} from './nodeStreams';
import {createTemporaryDirectory} from './temporaryDirectory';
import {openTestServices, type TestServices} from './testServices';

export const SERRALVES_FIELDS: Partial<Item> = {
  capturedAt: '2026-05-14T11:42:00+02:00',
  type: 'building',
  category: 'building.public',
  tags: [
    {facet: 'material', value: 'material.concrete'},
    {facet: 'keyword', value: 'white render'},
  ],
  title: 'Serralves',
  author: 'Siza',
  year: 1999,
  rating: 4,
  lat: 41.1596,
  lng: -8.6597,
  placeName: 'Porto, Portugal',
};

const nodeExternalFiles: ExternalFiles = {
  async pickDirectory() {
    const directory = createTemporaryDirectory();
    return {uri: toUri(directory), name: path.basename(directory)};
  },
  listDirectory: async (rootUri, entryPath) =>
    listEntries(path.join(toPath(rootUri), entryPath)),
  async readFile(rootUri, entryPath, destinationUri) {
    const filePath = path.join(toPath(rootUri), entryPath);
    if (!existsSync(filePath)) return false;
    await copyFile(filePath, toPath(destinationUri));
    return true;
  },
  async writeFile(rootUri, entryPath, sourceUri) {
    const filePath = path.join(toPath(rootUri), entryPath);
    mkdirSync(path.dirname(filePath), {recursive: true});
    await copyFile(toPath(sourceUri), filePath);
  },
};

export type ExportServices = ReturnType<typeof toExportServices>;

/** `sharedPaths` fills with the files that reach the share sheet. */
export function toExportServices({archive, device}: TestServices) {
  const sharedPaths: string[] = [];
  return {
    archive,
    sharedPaths,
    device: {
      ...device,
      streams: {...nodeStreams},
      externalFiles: {...nodeExternalFiles},
      shareFile: async (uri: string) => void sharedPaths.push(toPath(uri)),
    },
  };
}

export async function openExportServices(options = {}) {
  return toExportServices(await openTestServices(options));
}

export async function addItemWithContent(
  {archive}: TestServices,
  content: Uint8Array,
  fields: Partial<Item> = {},
) {
  const uri = createTemporaryUri(archive);
  await archive.files.write(uri, content);
  return addItem(
    archive,
    {uri, extension: 'jpg'},
    {
      kind: 'photo',
      source: 'import',
      contentHash: await archive.files.computeHash(uri),
      ...SERRALVES_FIELDS,
      ...fields,
    },
  );
}

/** Returns the path of the shared file. */
export async function shareTestItem(
  services: ExportServices,
  item: Item,
  shareLocation = false,
) {
  const {skipped} = await shareItem(services, {
    itemIds: [item.id],
    shareLocation,
  });
  if (skipped.length > 0) throw new Error(`Refused: ${skipped[0].reason}`);
  return services.sharedPaths.at(-1);
}

/** Adds `content` as an item, shares it with location off, and reads the result. */
export async function shareContent(
  services: ExportServices,
  content: Uint8Array,
  fields: Partial<Item> = {},
) {
  const item = await addItemWithContent(services, content, fields);
  return readFileSync(await shareTestItem(services, item));
}

/** The metadata of the file that was shared last. */
export async function readSharedMetadata(services: ExportServices) {
  const uri = toUri(services.sharedPaths.at(-1));
  return readMetadata(await openByteReader(services.archive.files, uri));
}

export function toKeywordTags(values: string[]) {
  return values.map(value => ({facet: 'keyword', value}));
}

export function listCacheFiles({archive}: TestServices) {
  return readdirSync(toPath(archive.files.cacheUri), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);
}
