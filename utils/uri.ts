/** Appends percent-encoded path segments to a URI with no trailing slash. */
export function joinUri(directoryUri: string, ...segments: string[]): string {
  return [directoryUri, ...segments.map(encodeURIComponent)].join('/');
}

/** The lower-case extension of a name or URI, without its dot; else ''. */
export function getExtension(name: string): string {
  return /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
}
