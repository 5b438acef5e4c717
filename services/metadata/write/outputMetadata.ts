import type {MetadataFields, Position} from '../read/fields';
import type {XmpField} from '../xmpFields';

/** What the archive says about an item, once the location rule is applied. */
export type ItemMetadata = Record<XmpField, string | null> & {
  title: string | null;
  caption: string | null;
  note: string | null;
  keywords: string[];
  keywordPaths: string[];
  rating: number;
  capturedAt: string;
  author: string | null;
  year: number | null;
  yearEnd: number | null;
  position: Position | null;
  placeName: string | null;
  area: Pick<MetadataFields, 'city' | 'state' | 'country'>;
};

/** The only texts that are carried over from a source file's own metadata. */
export type Credits = {
  /** Several names are joined by "; ". */
  photographer: string | null;
  copyright: string | null;
};

/** The allow-list: a written file holds no description beyond these values. */
export type OutputMetadata = ItemMetadata & Credits;

/** The source's structure does not show which bytes are safe to copy. */
export class UncleanableFileError extends Error {}

/** `utcOffset` is `+02:00`, or empty where it is not known. */
export function splitTimestamp(capturedAt: string) {
  const [, date = '', minutes = '', seconds = ':00', zone = ''] =
    /^(.{10})T(.{5})(:\d\d)?(?:\.\d+)?(.*)$/.exec(capturedAt) ?? [];
  const utcOffset = zone === 'Z' ? '+00:00' : zone;
  return {date, time: minutes + seconds, utcOffset};
}
