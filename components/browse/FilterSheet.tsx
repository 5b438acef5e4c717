import {View} from 'react-native';

import Button from '@/components/common/Button';
import RatingStars from '@/components/common/RatingStars';
import SectionLabel from '@/components/common/SectionLabel';
import Sheet from '@/components/common/Sheet';
import SwitchRow from '@/components/common/SwitchRow';
import TermChips from '@/components/filing/TermChips';
import {listTerms} from '@/constants/vocabulary';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useFilterChips} from '@/hooks/browse/useFilterChips';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import {useFilterStore} from '@/store/filterStore';

import GridSizeChips from './GridSizeChips';
import ResultCount from './ResultCount';

type Props = {onClose: () => void};

export default function FilterSheet({onClose}: Props) {
  const query = useActiveQuery();
  const chips = useFilterChips();
  const updateFilters = useFilterStore(state => state.updateFilters);
  const {isFieldEnabled} = useEnabledFields();
  const projects = useProjects() ?? [];

  const getChoiceProps = (key: 'type' | 'projectId') => ({
    isSelected: (id: string) => query[key] === id,
    onToggle: (id: string) =>
      updateFilters({[key]: query[key] === id ? undefined : id}),
  });

  return (
    <Sheet title="Filter" onClose={onClose}>
      <TermChips
        label="Type"
        terms={listTerms('type')}
        {...getChoiceProps('type')}
      />
      {isFieldEnabled('project') && projects.length > 0 && (
        <TermChips
          label="Project"
          terms={projects.map(({id, name}) => ({id, label: name}))}
          {...getChoiceProps('projectId')}
        />
      )}
      {isFieldEnabled('rating') && (
        <View className="gap-1">
          <SectionLabel>Minimum rating</SectionLabel>
          <RatingStars
            label="Minimum rating"
            rating={query.minRating ?? 0}
            onChange={minRating => updateFilters({minRating})}
          />
        </View>
      )}
      {isFieldEnabled('favourite') && (
        <SwitchRow
          label="Favourites"
          value={query.favouritesOnly ?? false}
          onChange={favouritesOnly => updateFilters({favouritesOnly})}
        />
      )}
      <View className="-mt-2 flex-row flex-wrap items-center justify-between border-b border-rule pb-2">
        <ResultCount query={query} />
        <Button
          label="Clear filters"
          variant="link"
          disabled={chips.length === 0}
          onPress={() => chips.forEach(chip => chip.remove())}
          className="-mr-2"
        />
      </View>
      <GridSizeChips />
    </Sheet>
  );
}
