import difference from 'lodash/difference';
import {Fragment} from 'react';
import {View} from 'react-native';

import AdjustButton from '@/components/adjust/AdjustButton';
import BoardLinks from '@/components/boards/BoardLinks';
import ConflictNotice from '@/components/conflicts/ConflictNotice';
import JumpToTag from '@/components/filing/JumpToTag';
import {useItemEditor, useOptimisticItem} from '@/hooks/item/useItemEditor';
import {useTagSections} from '@/hooks/item/useTagSections';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useWindowShape} from '@/hooks/useWindowShape';
import {WORK_FIELDS} from '@/services/editing/textInput';
import {SINGLE_LINE_FIELDS} from '@/services/records/lineFields';
import type {Item} from '@/services/records/records';

import FieldsCard from './FieldsCard';
import FileCard from './FileCard';
import FilingSection from './FilingSection';
import ItemActions from './ItemActions';
import ItemSummary from './ItemSummary';
import KeywordSection from './KeywordSection';
import NoteSection from './NoteSection';
import RelatedSection from './RelatedSection';
import TermSection from './TermSection';
import VisitLink from './VisitLink';

// The rating stars and Read text, side by side.
const RATING_ROW_WIDTH = 390;

const OTHER_FIELDS = difference(SINGLE_LINE_FIELDS, WORK_FIELDS);

type Props = {item: Item};

export default function ItemForm({item: storedItem}: Props) {
  const item = useOptimisticItem(storedItem);
  const {saveItem} = useItemEditor(item);
  const {isFieldEnabled} = useEnabledFields();
  const {getSectionState, jumpToTerm, clearHighlight} = useTagSections();
  const {scaledWidth, hasLargeText} = useWindowShape();
  const isNarrow = hasLargeText || scaledWidth < RATING_ROW_WIDTH;
  const adjustButton = item.kind === 'photo' && <AdjustButton item={item} />;

  return (
    <View className="w-full max-w-[680px] gap-3 self-center px-5 pb-6 pt-3">
      <ItemSummary item={item}>{isNarrow && adjustButton}</ItemSummary>
      <ConflictNotice type="item" id={item.id} />
      <FieldsCard item={item} fields={WORK_FIELDS} />
      <JumpToTag
        onJump={jumpToTerm}
        onSearch={clearHighlight}
        onAddKeywords={keywords =>
          saveItem(({tags}) => ({tags: [...tags, ...keywords]}))
        }
      >
        {!isNarrow && adjustButton}
      </JumpToTag>
      <FilingSection item={item} {...getSectionState('filing')} />
      {isFieldEnabled('materials') && (
        <TermSection
          item={item}
          facet="material"
          {...getSectionState('material')}
        />
      )}
      {isFieldEnabled('concepts') && (
        <TermSection
          item={item}
          facet="concept"
          {...getSectionState('concept')}
        />
      )}
      <FieldsCard item={item} fields={OTHER_FIELDS} showsProjects />
      {/* A new key unmounts the typed fields, which saves them to their item. */}
      <Fragment key={item.id}>
        {isFieldEnabled('keywords') && <KeywordSection item={item} />}
        {isFieldEnabled('note') && <NoteSection item={item} />}
      </Fragment>
      <FileCard item={item} />
      <ItemActions item={item} />
      <BoardLinks itemId={item.id} />
      <VisitLink item={item} />
      <RelatedSection itemId={item.id} />
    </View>
  );
}
