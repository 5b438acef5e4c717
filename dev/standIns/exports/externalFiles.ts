/** The browser's directory choosers: a file list to read, a handle to write. */

import uniqBy from 'lodash/uniqBy';

import type {
  ExternalEntry,
  ExternalFiles,
} from '@/services/capabilities/exports';

import {chooseFiles} from '../imports/chooseFiles';
import {readBlob, writeBlob} from '../storage/blobs';
import {allowMissing} from '../storage/opfs';

type ChosenDirectory = {
  name: string;
  listEntries(segments: string[]): Promise<ExternalEntry[]>;
  getFile(segments: string[]): Promise<File | undefined>;
  writeFile?(segments: string[], content: Blob): Promise<void>;
};

// Chromium has these, and TypeScript's DOM types do not.
type Handle = FileSystemDirectoryHandle | FileSystemFileHandle;
type ListableHandle = FileSystemDirectoryHandle & {
  values(): AsyncIterable<Handle>;
};
declare function showDirectoryPicker(options: {
  mode: 'readwrite';
}): Promise<FileSystemDirectoryHandle>;

const directories = new Map<string, ChosenDirectory>();

/** `file` is null for a directory. */
function toEntry(name: string, file: File | null): ExternalEntry {
  return {
    name,
    isDirectory: file === null,
    size: file?.size ?? null,
    modifiedAtMs: file?.lastModified ?? null,
  };
}

function fromHandle(root: FileSystemDirectoryHandle): ChosenDirectory {
  async function openDirectory(segments: string[], create = false) {
    let handle = root;
    for (const name of segments)
      handle = await handle.getDirectoryHandle(name, {create});
    return handle as ListableHandle;
  }
  async function openFile(segments: string[], create = false) {
    const parent = await openDirectory(segments.slice(0, -1), create);
    return parent.getFileHandle(segments.at(-1) ?? '', {create});
  }
  return {
    name: root.name,
    listEntries: async segments =>
      Array.fromAsync((await openDirectory(segments)).values(), async entry =>
        toEntry(
          entry.name,
          entry.kind === 'file' ? await entry.getFile() : null,
        ),
      ),
    getFile: async segments => (await openFile(segments)).getFile(),
    async writeFile(segments, content) {
      const output = await (await openFile(segments, true)).createWritable();
      await content.stream().pipeTo(output);
    },
  };
}

function fromFileList(files: File[]): ChosenDirectory | null {
  const name = files[0]?.webkitRelativePath.split('/')[0];
  if (name === undefined) return null;
  const filesByPath = new Map(
    files.map(file => [file.webkitRelativePath, file]),
  );
  return {
    name,
    async listEntries(segments) {
      const prefix = [name, ...segments, ''].join('/');
      const entries = files
        .filter(file => file.webkitRelativePath.startsWith(prefix))
        .map(file => {
          const [child = '', ...rest] = file.webkitRelativePath
            .slice(prefix.length)
            .split('/');
          return toEntry(child, rest.length === 0 ? file : null);
        });
      return uniqBy(entries, 'name');
    },
    getFile: async segments => filesByPath.get([name, ...segments].join('/')),
  };
}

async function chooseDirectory(access: 'read' | 'write') {
  if (access === 'read') {
    return fromFileList(await chooseFiles({webkitdirectory: true}));
  }
  try {
    return fromHandle(await showDirectoryPicker({mode: 'readwrite'}));
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError')
      return null;
    throw error;
  }
}

function resolvePath(rootUri: string, path: string) {
  const directory = directories.get(rootUri);
  if (!directory) throw new Error(`rootUri ${rootUri} was not chosen`);
  return {directory, segments: path.split('/').filter(Boolean)};
}

export const externalFiles: ExternalFiles = {
  async pickDirectory(access) {
    const directory = await chooseDirectory(access);
    if (!directory) return null;
    const uri = `directory:${crypto.randomUUID()}`;
    directories.set(uri, directory);
    return {uri, name: directory.name};
  },

  async listDirectory(rootUri, path) {
    const {directory, segments} = resolvePath(rootUri, path);
    return (await allowMissing(directory.listEntries(segments))) ?? [];
  },

  async readFile(rootUri, path, destinationUri) {
    const {directory, segments} = resolvePath(rootUri, path);
    const file = await allowMissing(directory.getFile(segments));
    if (file) await writeBlob(destinationUri, file);
    return Boolean(file);
  },

  async writeFile(rootUri, path, sourceUri) {
    const {directory, segments} = resolvePath(rootUri, path);
    if (!directory.writeFile) throw new Error(`${rootUri} is read-only`);
    await directory.writeFile(segments, await readBlob(sourceUri));
  },
};
