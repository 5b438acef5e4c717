/** The registry of an item's fields. */

import {z} from 'zod';

import {
  FIELD_LABELS,
  type OptionalField,
  type TagFacet,
} from '@/constants/fields';
import {ITEM_TYPES} from '@/constants/vocabulary';

import {
  DELETED_AT,
  FLAG,
  fractionSchema as fraction,
  ID_SET,
  INSTANT,
  OPTIONAL_ID,
  OPTIONAL_TEXT,
  TRASH_GROUP,
  type FieldRegistry,
} from './field';
import {EPOCH} from './header';

// Names from other devices become paths, so they exclude separators.
const fileName = z.string().regex(/^\w[\w.-]{0,127}$/);

const editsSchema = z.object({
  /** Clockwise degrees, applied first. */
  rotation: z.literal([0, 90, 180, 270]),
  /** Clockwise degrees that level the horizon, applied second. */
  horizon: z.number().min(-45).max(45),
  /** Correction of converging verticals, applied third. */
  perspective: z.number().min(-1).max(1),
  /** In 35 mm terms. Without one, `perspective` has release 1.0.0's scale. */
  focalLength: z.number().min(8).max(2000).nullish(),
  /** The part of `rotation` that was made after `perspective`, and turns its axis. */
  perspectiveRotation: z.literal([0, 90, 180, 270]).optional(),
  /** Set by the camera: developing straightens the shot and clears this. */
  isAutoPending: z.boolean().optional(),
  /** Fractions of the rotated and corrected image, applied last. */
  crop: z
    .object({x: fraction, y: fraction, width: fraction, height: fraction})
    .nullable(),
});

const tagSchema = z.object({
  /** A facet of a newer release is kept, and `hideDisabledFields` hides it. */
  facet: z.string() as z.ZodType<TagFacet>,
  /** A vocabulary id, or free text for a keyword. */
  value: z.string(),
});

const placesSchema = z.object({
  names: z.array(z.string()),
  sublocations: z.array(z.string()),
  /** The file's own location fields. Absent in what release 1.0.0 imported. */
  area: z
    .object({city: z.string(), state: z.string(), country: z.string()})
    .partial()
    .optional(),
});

const getSwitch = (switchId: OptionalField) => ({
  switchId,
  label: FIELD_LABELS[switchId],
});

const PICTURE = {mergeGroup: 'picture', label: 'Picture'};
const PICTURE_FILE = {...PICTURE, schema: fileName.nullable(), default: null};
const PICTURE_EDGE = {...PICTURE, schema: z.int().min(0), default: 0};
const DATE = {mergeGroup: 'date', label: 'Date'};
const FILING = {...OPTIONAL_TEXT, mergeGroup: 'filing', label: 'Filed as'};
const POSITION = {
  default: null,
  mergeGroup: 'position',
  label: 'Position',
  switchId: 'place',
} as const;
const YEAR = {
  ...getSwitch('year'),
  schema: z.int().nullable(),
  default: null,
  mergeGroup: 'years',
};
const LINE = {
  ...OPTIONAL_TEXT,
  input: 'line',
  maxLength: 200,
  isSearched: true,
} as const;

export const ITEM_FIELDS = {
  kind: {schema: z.enum(['photo', 'video']), default: 'photo'},
  source: {schema: z.enum(['camera', 'share', 'import']), default: 'import'},
  /** The file that is shown. Empty only in a tombstone. */
  fileName: {...PICTURE, schema: fileName.or(z.literal('')), default: ''},
  /** The untouched file, when `fileName` was developed from it. */
  originalName: PICTURE_FILE,
  /** Null until the item has been developed. */
  thumbName: PICTURE_FILE,
  width: PICTURE_EDGE,
  height: PICTURE_EDGE,
  look: {...PICTURE, ...OPTIONAL_TEXT},
  edits: {...PICTURE, schema: editsSchema.nullable(), default: null},
  durationSec: {schema: z.number().min(0).nullable(), default: null},
  /** SHA-256 of the untouched file. Null until the item has been developed. */
  contentHash: OPTIONAL_TEXT,
  importedAt: INSTANT,
  importedName: {...OPTIONAL_TEXT, isSearched: true},
  /** The album, or the path of folders, that the file was imported from. */
  importedFolder: {...OPTIONAL_TEXT, isSearched: true},
  /** The places that an imported file named, so that export can withhold them. */
  importedPlaces: {schema: placesSchema.nullable(), default: null},
  /** Of a picture that came in a sent project: its id in the first archive. */
  originId: OPTIONAL_ID,
  /** Wall-clock time, with its UTC offset where known. */
  capturedAt: {
    ...DATE,
    schema: z.iso.datetime({offset: true, local: true}),
    default: EPOCH,
  },
  /** No time of capture was found. */
  isDateEstimated: {...DATE, ...FLAG},
  lat: {...POSITION, schema: z.number().min(-90).max(90).nullable()},
  lng: {...POSITION, schema: z.number().min(-180).max(180).nullable()},
  status: {
    schema: z.enum(['untagged', 'partial', 'filed']),
    default: 'untagged',
    merge: 'derived',
  },
  type: {...FILING, schema: z.enum(ITEM_TYPES).nullable()},
  category: FILING,
  value: FILING,
  /** Of an Element or Graphic: the id of a Building category. */
  typology: {...OPTIONAL_TEXT, ...getSwitch('typology')},
  room: {...OPTIONAL_TEXT, ...getSwitch('room')},
  /** Each facet has a switch of its own. */
  tags: {
    schema: z.array(tagSchema),
    default: [],
    merge: 'members',
    label: 'Tag',
  },
  rating: {...getSwitch('rating'), schema: z.int().min(0).max(5), default: 0},
  favourite: {...FLAG, ...getSwitch('favourite')},
  title: {...LINE, ...getSwitch('title')},
  author: {...LINE, ...getSwitch('author')},
  year: {...YEAR, input: 'line'},
  /** The last year of a range that starts in `year`. */
  yearEnd: YEAR,
  placeName: {...LINE, ...getSwitch('place')},
  /** A link, or a book and page. */
  sourceText: {
    ...LINE,
    ...getSwitch('source'),
    maxLength: 2000,
    xmpProperty: 'photoshop:Source',
  },
  credit: {...LINE, ...getSwitch('credit'), xmpProperty: 'photoshop:Credit'},
  note: {...LINE, ...getSwitch('note'), input: 'paragraph', maxLength: 10_000},
  recognisedText: {...OPTIONAL_TEXT, isSearched: true},
  labelForId: {...OPTIONAL_ID, label: 'Label'},
  /** An id that names a deleted project counts for nothing. */
  projectIds: {...ID_SET, ...getSwitch('project')},
  deletedAt: DELETED_AT,
  /** In Recently deleted until a device that has the original takes it out. */
  isRestorePending: {...FLAG, mergeGroup: TRASH_GROUP},
} as const satisfies FieldRegistry;
