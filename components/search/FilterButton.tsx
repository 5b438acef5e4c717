import {useState} from 'react';

import IconButton from '@/components/common/IconButton';
import {useChoices} from '@/hooks/search/useChoices';

import FilterSheet from './FilterSheet';

type Props = {
  /** The background colour while no filter is active. */
  fillClassName: string;
};

export default function FilterButton({fillClassName}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const hasFilters = useChoices().choices.length > 0;
  return (
    <>
      <IconButton
        label="Filter"
        icon="options-outline"
        tone={hasFilters ? 'paper' : 'ink'}
        onPress={() => setIsOpen(true)}
        className={hasFilters ? 'bg-ink' : fillClassName}
      />
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
