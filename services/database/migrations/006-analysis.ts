export default `
CREATE TABLE pictureAnalyses (
  itemId TEXT PRIMARY KEY NOT NULL,
  thumbName TEXT NOT NULL,
  version INTEGER NOT NULL,
  colours TEXT NOT NULL,
  isDrawing INTEGER NOT NULL
) WITHOUT ROWID;
`;
