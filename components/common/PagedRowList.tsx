import {useState, type ReactNode} from 'react';

import {formatNumber} from '@/utils/format';

import Button from './Button';
import RowList from './RowList';

export const ROWS_PER_PAGE = 30;

type Props<Value> = {
  values: Value[];
  renderRow: (value: Value) => ReactNode;
  onShowMore?: (visibleCount: number) => void;
};

/** A list of any length for a dialog, which cannot hold a virtualised one. */
export default function PagedRowList<Value>({
  values,
  renderRow,
  onShowMore,
}: Props<Value>) {
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_PAGE);

  function showMore() {
    setVisibleCount(visibleCount + ROWS_PER_PAGE);
    onShowMore?.(visibleCount + ROWS_PER_PAGE);
  }

  return (
    <RowList>
      {values.slice(0, visibleCount).map(renderRow)}
      {values.length > visibleCount && (
        <Button
          label={`${formatNumber(values.length - visibleCount)} more`}
          variant="link"
          onPress={showMore}
        />
      )}
    </RowList>
  );
}
