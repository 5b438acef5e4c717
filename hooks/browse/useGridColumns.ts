import {useIsTablet} from '@/hooks/useIsTablet';
import {useWindowShape} from '@/hooks/useWindowShape';
import {useGridStore} from '@/store/gridStore';

const PHONE_COLUMN_COUNTS = [3, 4, 6] as const;
const TABLET_COLUMN_COUNTS = [4, 6, 8] as const;

export function useGridColumns() {
  const isTablet = useIsTablet();
  const isWide = useWindowShape().isLandscape || isTablet;
  const columnCounts = isWide ? TABLET_COLUMN_COUNTS : PHONE_COLUMN_COUNTS;
  const defaultIndex = isWide ? 1 : 0;
  const densityIndex = useGridStore(
    state => state.densityIndex ?? defaultIndex,
  );
  const setDensityIndex = useGridStore(state => state.setDensityIndex);
  return {
    columnCounts,
    columnCount: columnCounts[densityIndex] ?? columnCounts[defaultIndex],
    densityIndex,
    setDensityIndex,
  };
}
