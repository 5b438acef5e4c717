import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

type Props = {children: ReactNode};

/** Rows with a hairline between them. */
export default function RowList({children}: Props) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="h-px bg-rule" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
