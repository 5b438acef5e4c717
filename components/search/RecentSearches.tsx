import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import {useRecentSearchStore} from '@/store/recentSearchStore';

import ChipRow from './ChipRow';

type Props = {onPick: (text: string) => void};

export default function RecentSearches({onPick}: Props) {
  const {texts, clearSearches} = useRecentSearchStore();
  if (texts.length === 0) return null;
  return (
    <ChipRow>
      {texts.map(text => (
        <Chip
          key={text}
          label={text}
          icon="time-outline"
          onPress={() => onPick(text)}
        />
      ))}
      <Button label="Clear recent" variant="plain" onPress={clearSearches} />
    </ChipRow>
  );
}
