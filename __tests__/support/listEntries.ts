import {existsSync, readdirSync, statSync} from 'node:fs';
import path from 'node:path';

import type {ExternalEntry} from '@/services/capabilities/exports';

/** Empty for a missing directory. */
export function listEntries(directory: string): ExternalEntry[] {
  const names = existsSync(directory) ? readdirSync(directory) : [];
  return names.map(name => {
    const stats = statSync(path.join(directory, name));
    return {
      name,
      isDirectory: stats.isDirectory(),
      size: stats.size,
      modifiedAtMs: Math.round(stats.mtimeMs),
    };
  });
}
