import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

/** The number of columns of equal panes in which the pictures are largest. */
export function chooseColumnCount(
  aspectRatios: number[],
  area: {width: number; height: number},
): number {
  function getPictureArea(columnCount: number) {
    const paneWidth = area.width / columnCount;
    const paneHeight =
      area.height / Math.ceil(aspectRatios.length / columnCount);
    return sumBy(
      aspectRatios,
      ratio => Math.min(paneWidth, paneHeight * ratio) ** 2 / ratio,
    );
  }
  return maxBy(range(1, aspectRatios.length + 1), getPictureArea) ?? 1;
}
