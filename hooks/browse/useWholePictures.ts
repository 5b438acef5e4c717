import isEmpty from 'lodash/isEmpty';

import {useScope} from '@/hooks/search/useFilters';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useGridStore} from '@/store/gridStore';

/** A tablet's collections have a setting of their own, which starts on. */
export function useWholePictures() {
  const isCollection = !isEmpty(useScope());
  const key =
    useIsTablet() && isCollection ? 'isWholeInCollections' : 'isWhole';
  return {
    showsWholePictures: useGridStore(state => state[key]),
    setShowsWholePictures: (isOn: boolean) =>
      useGridStore.setState({[key]: isOn}),
  };
}
