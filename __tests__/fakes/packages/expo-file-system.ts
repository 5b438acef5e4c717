import fs from 'node:fs';

import {toPath} from '../../support/nodeFiles';
import {isContentUri} from '../contentProvider';
import {sandboxFiles} from '../phoneState';

export const FileMode = {ReadOnly: 'r'};

export class Directory {
  uri: string;

  constructor(uri: string) {
    this.uri = uri.endsWith('/') ? uri : `${uri}/`;
  }

  create({intermediates = false, idempotent = false} = {}) {
    if (!fs.existsSync(toPath(this.uri))) {
      fs.mkdirSync(toPath(this.uri), {recursive: intermediates});
    } else if (!idempotent) {
      throw new Error(`Directory ${this.uri} already exists`);
    }
  }
}

function assertWritable(file: File, {overwrite = false} = {}) {
  if (file.exists && !overwrite)
    throw new Error(`File ${file.uri} already exists`);
}

export class File {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  get exists() {
    return (
      fs.statSync(toPath(this.uri), {throwIfNoEntry: false})?.isFile() ?? false
    );
  }

  get size() {
    return fs.statSync(toPath(this.uri)).size;
  }

  get lastModified() {
    return Math.round(fs.statSync(toPath(this.uri)).mtimeMs);
  }

  bytes = () => sandboxFiles.readBytes(this.uri);
  base64 = () => sandboxFiles.readBase64(this.uri);

  create(options) {
    assertWritable(this, options);
    this.write('');
  }

  write(content) {
    fs.writeFileSync(toPath(this.uri), content);
  }

  async copy(destination: File, options) {
    assertWritable(destination, options);
    // The library copies as many bytes as the source's size, and a pipe has none.
    if (isContentUri(this.uri)) return destination.write('');
    await sandboxFiles.copy(this.uri, destination.uri);
  }

  async move(destination: File, options) {
    assertWritable(destination, options);
    await sandboxFiles.move(this.uri, destination.uri);
    this.uri = destination.uri;
  }

  open(mode) {
    const descriptor = fs.openSync(toPath(this.uri), mode);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const byteCount = fs.readSync(
          descriptor,
          bytes,
          0,
          length,
          this.offset,
        );
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const Paths = {
  document: new Directory(sandboxFiles.documentUri),
  cache: new Directory(sandboxFiles.cacheUri),
};
