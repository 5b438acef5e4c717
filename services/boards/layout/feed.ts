import type {BoardFormat} from '@/constants/boardFormats';

import {getBoardFormat} from '../boardDescription';
import type {BoardDesign} from '../boardDesign';
import {arrangePlates} from './arrangePlates';
import {fitCaptionList} from './captionList';
import {placeCaptionedPlates, placeNumberUnder} from './captions';
import {placeFeedFooter} from './footers';
import {
  getPictureArea,
  mergePageParts,
  type BoardPage,
  type Plate,
} from './page';
import {keepWhole, placePicture} from './plates';
import {LINE_HEIGHT_EM, placeLines} from './textLines';

const LIST_FONT_SIZE = 20;
const MAX_LIST_FRACTION = 1 / 3;

/** The plates that `page` leaves without their title, or without any caption. */
function countUnnamedPlates(plates: Plate[], page: BoardPage): number {
  return plates.filter(plate => {
    const omitted = plate.caption.filter(({name}) =>
      page.omissions.some(
        other => other.plate === plate && other.name === name,
      ),
    );
    const isAllOmitted = omitted.length === plate.caption.length;
    return omitted.some(part => isAllOmitted || part.group === 'heading');
  }).length;
}

/** Numbered plates above a list of their captions. Null if the list is too long. */
function placeWithList(plates: Plate[], format: BoardFormat): BoardPage | null {
  const {x, y, width, height} = getPictureArea(format);
  const lineHeight = LINE_HEIGHT_EM * LIST_FONT_SIZE;
  const maxLineCount = Math.floor((MAX_LIST_FRACTION * height) / lineHeight);
  const list = fitCaptionList(plates, {
    fontSize: LIST_FONT_SIZE,
    width,
    maxLineCount,
  });
  if (!list) return null;

  const listY = y + height - list.lines.length * lineHeight;
  const framed = arrangePlates(plates, {
    area: {x, y, width, height: listY - y - lineHeight},
    gutter: format.gutter,
    captionBand: lineHeight,
  });
  const baseline = listY + LIST_FONT_SIZE;
  return mergePageParts([
    ...framed.map(({plate, frame}) =>
      placePicture(plate, frame, format.hairline),
    ),
    ...framed.map(plate =>
      placeNumberUnder(plate, {...format, captionSize: LIST_FONT_SIZE}),
    ),
    {
      texts: placeLines(list.lines, LIST_FONT_SIZE, {x, baseline, width}),
      omissions: list.omissions,
    },
  ]);
}

function placeWithoutCaptions(plates: Plate[], format: BoardFormat): BoardPage {
  const {gutter, hairline} = format;
  const space = {area: getPictureArea(format), gutter, captionBand: 0};
  return mergePageParts(
    arrangePlates(plates, space).map(({plate, frame}) => ({
      ...placePicture(plate, frame, hairline),
      omissions: plate.caption.map(({name}) => ({name, plate})),
    })),
  );
}

function placeFeedPlates(plates: Plate[], format: BoardFormat): BoardPage {
  const captionCount = plates.filter(({caption}) => caption.length > 0).length;
  if (captionCount === 0) return placeWithoutCaptions(plates, format);

  const page = placeCaptionedPlates(plates, format, getPictureArea(format));
  const unnamedCount = countUnnamedPlates(plates, page);
  const listedPage = unnamedCount > 0 ? placeWithList(plates, format) : null;
  if (listedPage) return listedPage;
  // Caption bands that would be mostly empty go to the pictures instead.
  return unnamedCount < captionCount / 2
    ? page
    : placeWithoutCaptions(plates, format);
}

export function layOutFeed(board: BoardDesign, plates: Plate[]): BoardPage[] {
  const page = placeFeedPlates(plates, getBoardFormat(board));
  return [mergePageParts([page, placeFeedFooter(board)])];
}

/** The Board, then each plate alone and whole. */
export function layOutCarousel(
  board: BoardDesign,
  plates: Plate[],
): BoardPage[] {
  if (plates.length === 0) return [];
  return [plates, ...plates.map(plate => [keepWhole(plate)])].flatMap(
    pagePlates => layOutFeed(board, pagePlates),
  );
}
