export default `
CREATE TABLE pictureAnalyses (
  itemId TEXT PRIMARY KEY NOT NULL,
  thumbName TEXT NOT NULL,
  version INTEGER NOT NULL,
  colours TEXT NOT NULL,
  isDrawing INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX itemThumbnails ON items (id, thumbName, width, height)
  WHERE thumbName IS NOT NULL;
`;
