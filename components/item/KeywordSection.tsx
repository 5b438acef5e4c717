import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import KeywordField from '@/components/filing/KeywordField';
import {FIELD_LABELS} from '@/constants/fields';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import {useKeywordInput} from '@/hooks/item/useKeywordInput';
import {setTag} from '@/services/editing/termEdits';
import type {Item} from '@/services/records/records';

type Props = {item: Item};

export default function KeywordSection({item}: Props) {
  const {saveItem} = useItemEditor(item);
  const {text, error, changeText, addKeywords} = useKeywordInput(item.id);
  const keywords = item.tags.filter(tag => tag.facet === 'keyword');

  return (
    <View className="mt-1 gap-1">
      <ChipGroup label={FIELD_LABELS.keywords}>
        {keywords.map(keyword => (
          <Chip
            key={keyword.value}
            label={keyword.value}
            selected
            trailingIcon="close"
            onPress={() =>
              saveItem(({tags}) => ({tags: setTag(tags, keyword, false)}))
            }
          />
        ))}
      </ChipGroup>
      <KeywordField
        text={text}
        error={error}
        onChangeText={changeText}
        onSubmit={addKeywords}
      />
    </View>
  );
}
