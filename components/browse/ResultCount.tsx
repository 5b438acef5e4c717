import AppText from '@/components/common/AppText';
import {useGridResults} from '@/hooks/browse/useGridResults';
import type {ItemQuery} from '@/services/search/itemQuery';
import {formatCount} from '@/utils/format';

type Props = {query: ItemQuery};

export default function ResultCount({query}: Props) {
  const results = useGridResults(query);
  return (
    <AppText
      aria-live="polite"
      variant="mono"
      tone="soft"
      maxFontSizeMultiplier={1.3}
    >
      {results && formatCount(results.itemCount, 'reference')}
    </AppText>
  );
}
