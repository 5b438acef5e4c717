/** The registry of a Board's fields. */

import {z} from 'zod';

import {
  BOARD_SWITCH_LABELS,
  MAX_BOARD_TITLE_LENGTH,
} from '@/constants/boardFormats';

import {
  DELETED_AT,
  FLAG,
  fractionSchema,
  ID_SET,
  INSTANT,
  TEXT,
  type FieldRegistry,
} from './field';
import {idSchema} from './header';

/** A value for each plate that has one, by item id. */
const createPlateMap = <Value extends z.ZodType>(value: Value) =>
  ({schema: z.record(idSchema, value), default: {}, merge: 'entries'}) as const;

export const BOARD_FIELDS = {
  /** A format of a newer release is kept, and laid out as the default. */
  format: {schema: z.string(), default: 'b1', label: 'Format'},
  title: {...TEXT, label: 'Title', maxLength: MAX_BOARD_TITLE_LENGTH},
  subtitle: {...TEXT, label: 'Subtitle', maxLength: 120},
  introduction: {
    ...TEXT,
    label: 'Introduction',
    input: 'paragraph',
    maxLength: 2000,
  },
  /** Null is Auto. */
  platesPerPage: {
    schema: z.int().min(1).nullable(),
    default: null,
    label: 'Plates a page',
  },
  showCaptions: {
    ...FLAG,
    default: true,
    label: BOARD_SWITCH_LABELS.showCaptions,
  },
  showPlaces: {...FLAG, label: BOARD_SWITCH_LABELS.showPlaces},
  showMark: {...FLAG, default: true, label: BOARD_SWITCH_LABELS.showMark},
  showNotes: {...FLAG, label: BOARD_SWITCH_LABELS.showNotes},
  showCredits: {...FLAG, label: 'Credits'},
  landscape: {...FLAG, label: BOARD_SWITCH_LABELS.landscape},
  cropToFill: {...FLAG, default: true, label: BOARD_SWITCH_LABELS.cropToFill},
  /** The plates, in order. */
  itemIds: {...ID_SET, label: 'Photo'},
  /** Set by the write path, so that a merge can put `itemIds` in order. */
  platePositions: {...createPlateMap(z.number()), label: 'Order'},
  largeIds: {...ID_SET, label: 'Make large'},
  wholeIds: {...ID_SET, label: 'Show whole'},
  /** How the cropped-off part is shared between the edges. 0.5 is centred. */
  cropPositions: {
    ...createPlateMap(z.object({x: fractionSchema, y: fractionSchema})),
    label: 'Crop',
  },
  captions: {...createPlateMap(z.string()), label: 'Caption', maxLength: 200},
  createdAt: INSTANT,
  deletedAt: DELETED_AT,
} as const satisfies FieldRegistry;
