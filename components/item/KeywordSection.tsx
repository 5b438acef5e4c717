import {View} from 'react-native';

import KeywordField from '@/components/filing/KeywordField';
import {FIELD_LABELS} from '@/constants/fields';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import {useKeywordInput} from '@/hooks/item/useKeywordInput';
import {setTag} from '@/services/editing/termEdits';
import type {Item} from '@/services/records/records';

import SavedTagChips from './SavedTagChips';

type Props = {item: Item};

export default function KeywordSection({item}: Props) {
  const {saveItem} = useItemEditor(item);
  const {text, error, changeText, addKeywords} = useKeywordInput(item.id);
  const keywords = item.tags.filter(tag => tag.facet === 'keyword');

  return (
    <View className="mt-1 gap-1">
      <SavedTagChips
        label={FIELD_LABELS.keywords}
        tags={keywords.map(({value}) => ({id: value, label: value}))}
        locateTag={keyword => ({title: keyword, scope: {keyword}})}
        onRemove={value =>
          saveItem(({tags}) => ({
            tags: setTag(tags, {facet: 'keyword', value}, false),
          }))
        }
      />
      <KeywordField
        text={text}
        error={error}
        onChangeText={changeText}
        onSubmit={addKeywords}
      />
    </View>
  );
}
