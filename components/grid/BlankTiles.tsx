import times from 'lodash/times';
import {View} from 'react-native';

import {useGridColumns} from '@/hooks/browse/useGridColumns';

const ROW_COUNT = 2;

type Props = {className: string};

/** A grid with no pictures, fading towards its last cell. */
export default function BlankTiles({className}: Props) {
  const {columnCount} = useGridColumns();
  const getOpacity = (rowIndex: number, columnIndex: number) =>
    1 - (rowIndex * columnCount + columnIndex) / (ROW_COUNT * columnCount);

  return (
    <View className={`overflow-hidden ${className}`}>
      {times(ROW_COUNT, rowIndex => (
        <View
          key={rowIndex}
          className="w-full flex-row gap-0.5 pb-0.5"
          style={{aspectRatio: columnCount}}
        >
          {times(columnCount, columnIndex => (
            <View
              key={columnIndex}
              className="flex-1 bg-paper"
              style={{opacity: getOpacity(rowIndex, columnIndex)}}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
