// Queries use an expression index only if they repeat its expressions exactly.
export default `
CREATE INDEX itemIndexByMapCell ON itemIndex (
  CAST(lat + 90 AS INTEGER), CAST(lng + 180 AS INTEGER), lat, lng
) WHERE lat + lng IS NOT NULL;

CREATE INDEX itemsToName ON items (round(lat, 2), round(lng, 2), importedAt)
  WHERE placeName IS NULL AND deletedAt IS NULL
    AND lat IS NOT NULL AND lng IS NOT NULL;

CREATE TABLE geocodeResults (
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  placeName TEXT,
  fetchedAt TEXT NOT NULL,
  PRIMARY KEY (lat, lng)
) WITHOUT ROWID;
`;
