import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import {BOARD_FORMAT_IDS} from '@/constants/boardFormats';
import {getArea} from '@/services/boards/layout/block';
import {listPictures} from '@/services/boards/layout/page';
import {measureText} from '@/services/boards/text/measureText';

import {sampleBoardCases} from '../../support/boardCases';
import {listLines} from '../../support/boardFixtures';

const TOLERANCE = 1e-6;

const listFrames = page => [
  ...[...page.pictures, ...page.texts].map(({frame}) => frame),
  ...page.marks,
];

const areOverlapping = (a, b) =>
  Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > TOLERANCE &&
  Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > TOLERANCE;

const removeSpaces = (text: string) => text.replace(/\s/g, '');

/** Whether `text` holds the characters of `part` in order, as text that runs on does. */
function hasSubsequence(text: string, part: string): boolean {
  let index = 0;
  return part
    .split('')
    .every(character => (index = text.indexOf(character, index) + 1) > 0);
}

describe.each(BOARD_FORMAT_IDS)('%s', format => {
  let cases;
  beforeAll(() => {
    cases = sampleBoardCases(format, 20);
  });

  /** `findViolations` returns the elements that break the property. */
  function assertProperty(findViolations) {
    cases.forEach(({layout, ...input}) =>
      expect(findViolations(layout, input)).toEqual([]),
    );
  }

  test('every item appears once, in order', () => {
    assertProperty((layout, {items}) => {
      const pictures = listPictures(layout);
      expect(pictures).toHaveLength(items.length);
      return pictures.filter(
        ({plate}, index) => plate.item.id !== items[index].id,
      );
    });
  });

  test('each plate is right of or below the one before it', () => {
    assertProperty(({pages}) =>
      pages.flatMap(({pictures}) =>
        pictures.slice(1).filter(({frame}, index) => {
          const {x, y, width, height} = pictures[index].frame;
          // The lines beside a large plate go on under its top edge.
          const minY = pictures[index].plate.isLarge ? y : y + height;
          return frame.x < x + width && frame.y <= minY;
        }),
      ),
    );
  });

  test('nothing overlaps', () => {
    assertProperty(({pages}) =>
      pages
        .map(listFrames)
        .flatMap(frames =>
          frames.filter(a => frames.some(b => a !== b && areOverlapping(a, b))),
        ),
    );
  });

  test('nothing leaves the page', () => {
    assertProperty(({pages, format: {size}}) =>
      pages
        .flatMap(listFrames)
        .filter(
          ({x, y, width, height}) =>
            !(Math.min(x, y, width, height) > 0) ||
            x + width > size.width ||
            y + height > size.height,
        ),
    );
  });

  test('no text is wider than its frame', () => {
    const measureLine = ({spans, fontSize: size}) =>
      spans.reduce(
        (sum, {text, weight}) => sum + measureText(text, {weight, size}),
        0,
      );
    assertProperty(({pages}) =>
      pages
        .flatMap(page => page.texts)
        .filter(line => measureLine(line) > line.frame.width + TOLERANCE),
    );
  });

  test('no picture is distorted', () => {
    assertProperty(layout =>
      listPictures(layout).filter(({plate: {item}, frame, crop}) => {
        const croppedAspect =
          (item.width * crop.width) / (item.height * crop.height);
        return Math.abs(croppedAspect - frame.width / frame.height) > TOLERANCE;
      }),
    );
  });

  test('a crop keeps half of a photo, and all of a plate that must be whole', () => {
    assertProperty((layout, {board, drawingIds}) =>
      listPictures(layout).filter(({plate, crop}) => {
        const {id, type, width, height} = plate.item;
        const isWhole =
          !board.cropToFill ||
          board.wholeIds.includes(id) ||
          type === 'graphic' ||
          (type === null && drawingIds.includes(id)) ||
          width > 2 * height;
        return getArea(crop) < (isWhole ? 1 : 0.5) - TOLERANCE;
      }),
    );
  });

  test('a large plate is the largest, at three times the median, or has its own page', () => {
    assertProperty(({pages, format: {kind}}, {board}) =>
      pages.flatMap(({pictures}) => {
        const [large, others] = partition(pictures, ({plate}) =>
          board.largeIds.includes(plate.item.id),
        );
        if (kind === 'paged') return pictures.length > 1 ? large : [];
        if (others.length === 0) return [];
        const areas = sortBy(others.map(({frame}) => getArea(frame)));
        const middle = (areas.length - 1) / 2;
        const median =
          (areas[Math.floor(middle)] + areas[Math.ceil(middle)]) / 2;
        return large.filter(
          ({frame}) => getArea(frame) <= Math.max(3 * median, ...areas),
        );
      }),
    );
  });

  test('every part of a caption is printed whole on its page, or reported', () => {
    assertProperty(({pages}) =>
      pages.flatMap(page => {
        const text = removeSpaces(listLines(page).join(''));
        return page.pictures.flatMap(({plate}) =>
          plate.caption.filter(
            part =>
              !text.includes(removeSpaces(part.text)) &&
              !page.omissions.some(
                omission =>
                  omission.plate === plate && omission.name === part.name,
              ),
          ),
        );
      }),
    );
  });

  test("the Board's own text and the notes are printed whole, or reported", () => {
    assertProperty(({pages, format: {kind}}, {board, items}) => {
      const isSubtitleReported = pages[0].omissions.some(
        ({name}) => name === 'subtitle',
      );
      const notes = board.showNotes
        ? items.map(item => item.note).join('')
        : '';
      const text = removeSpaces(pages.flatMap(listLines).join(''));
      const headings = isSubtitleReported
        ? [board.title]
        : [board.title, board.subtitle];
      const bodies = kind === 'paged' ? [board.introduction, notes] : [];
      return [
        ...headings.filter(heading => !text.includes(removeSpaces(heading))),
        ...bodies.filter(body => !hasSubsequence(text, removeSpaces(body))),
      ];
    });
  });
});
