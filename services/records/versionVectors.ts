import type {VersionVector} from './header';

export function mergeVectors(
  a: VersionVector | null,
  b: VersionVector | null,
): VersionVector {
  const merged = {...a};
  for (const [editor, at] of Object.entries(b ?? {})) {
    merged[editor] = Math.max(at, merged[editor] ?? at);
  }
  return merged;
}

export function includesEdit(
  vector: VersionVector,
  editor: string,
  at: number,
): boolean {
  return (vector[editor] ?? -1) >= at;
}

export function includesVector(
  vector: VersionVector,
  other: VersionVector,
): boolean {
  return Object.entries(other).every(([editor, at]) =>
    includesEdit(vector, editor, at),
  );
}
