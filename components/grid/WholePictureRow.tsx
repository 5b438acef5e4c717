import sumBy from 'lodash/sumBy';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {RowShape} from '@/services/browse/justifyRows';
import type {GridItem} from '@/services/search/cells';

import CellCaption from './CellCaption';

type Props = {
  shape: RowShape;
  items: GridItem[];
  renderCell: (index: number) => ReactNode;
};

export default function WholePictureRow({shape, items, renderCell}: Props) {
  const totalWidth = sumBy(shape.cells, 'width');
  return (
    <View className="items-center px-5 pt-1">
      <View
        className="flex-row gap-2"
        style={{width: `${(100 * totalWidth) / shape.width}%`}}
      >
        {shape.cells.map(({aspectRatio, width}, index) => (
          <View key={index} style={{flex: (100 * width) / totalWidth}}>
            <View
              className="w-full items-center justify-center"
              style={{aspectRatio: width}}
            >
              <View
                style={{
                  aspectRatio,
                  width: `${100 * Math.min(1, aspectRatio / width)}%`,
                }}
              >
                {renderCell(index)}
              </View>
            </View>
            <View aria-hidden>
              <CellCaption item={items[index]} />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}
