/** What a name says about a file, before its bytes are read. */

/** The first match wins. */
const NAME_PATTERNS = [
  // What systems, servers and photo apps leave in folders.
  [
    'system',
    /^(\.|~\$|(__MACOSX|@eaDir|\$RECYCLE\.BIN|System Volume Information|Icon\r)$)/,
  ],
  [
    'system',
    /^(e?h?thumbs\.db|desktop\.ini|picasa\.ini|ZbThumbnail\.info|archive_browser\.html)$/i,
  ],
  ['system', /\.(aae|thm|lrdata)$/i],
  ['xmp', /\.xmp$/i],
  ['json', /\.json$/i],
  ['zip', /\.zip$/i],
  ['pdf', /\.pdf$/i],
  ['still', /\.(jp[eg]\w*|jfif|png|hei[cf]|hif|avif|webp|gif|tiff?)$/i],
  ['video', /\.(mov|qt|mp4?|m4v|3g[p2])$/i],
  ['other', /\.(?!\d+$)\w{1,8}$/],
] as const;

export type FileKind = (typeof NAME_PATTERNS)[number][0] | 'unknown';

export function getFileKind(name: string): FileKind {
  return (
    NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'unknown'
  );
}
