import {View} from 'react-native';

import RatingStars from '@/components/common/RatingStars';
import {FIELD_LABELS} from '@/constants/fields';
import {useItemEditor, useOptimisticItem} from '@/hooks/item/useItemEditor';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import type {Item} from '@/services/records/records';

import ContextChips from './ContextChips';
import FavouriteButton from './FavouriteButton';
import TagFacetChips from './TagFacetChips';
import TermChips from './TermChips';
import ValueChips from './ValueChips';

type Props = {item: Item};

/** Every optional field that needs no keyboard. Each tap saves. */
export default function TagButtons({item: storedItem}: Props) {
  const item = useOptimisticItem(storedItem);
  const {isFieldEnabled} = useEnabledFields();
  const {saveItem, termSelection, projectSelection} = useItemEditor(item);
  const projects = useProjects() ?? [];
  const roomChips = <ContextChips field="room" {...termSelection} />;

  return (
    <View className="gap-3">
      <View className="flex-row items-center justify-between">
        {isFieldEnabled('rating') && (
          <RatingStars
            rating={item.rating}
            onChange={rating => saveItem({rating})}
          />
        )}
        {isFieldEnabled('favourite') && (
          <FavouriteButton
            isFavourite={item.favourite}
            onChange={favourite => saveItem({favourite})}
          />
        )}
      </View>
      <ValueChips category={item.category} {...termSelection} />
      {item.type === 'building' && roomChips}
      <TagFacetChips facet="material" {...termSelection} />
      <TagFacetChips facet="concept" {...termSelection} />
      {isFieldEnabled('project') && projects.length > 0 && (
        <TermChips
          label={FIELD_LABELS.project}
          terms={projects.map(({id, name}) => ({id, label: name}))}
          isSelected={projectSelection.isSelected}
          onToggle={id =>
            projectSelection.onChange({[id]: !item.projectIds.includes(id)})
          }
        />
      )}
      {item.type !== 'building' && (
        <>
          <ContextChips field="typology" {...termSelection} />
          {roomChips}
        </>
      )}
    </View>
  );
}
