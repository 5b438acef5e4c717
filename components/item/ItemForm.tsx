import {Fragment} from 'react';
import {View} from 'react-native';

import AdjustButton from '@/components/adjust/AdjustButton';
import ConflictNotice from '@/components/conflicts/ConflictNotice';
import {useOptimisticItem} from '@/hooks/item/useItemEditor';
import {useTagSections} from '@/hooks/item/useTagSections';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {Item} from '@/services/records/records';

import FieldsCard from './FieldsCard';
import FilingSection from './FilingSection';
import ItemSummary from './ItemSummary';
import JumpToTag from './JumpToTag';
import KeywordSection from './KeywordSection';
import NoteSection from './NoteSection';
import RelatedSection from './RelatedSection';
import TermSection from './TermSection';

// The rating stars and Read text, side by side.
const RATING_ROW_WIDTH = 390;

type Props = {item: Item};

export default function ItemForm({item: storedItem}: Props) {
  const item = useOptimisticItem(storedItem);
  const {isFieldEnabled} = useEnabledFields();
  const {getSectionState, jumpToTerm, clearHighlight} = useTagSections();
  const isNarrow = useWindowShape().scaledWidth < RATING_ROW_WIDTH;
  const adjustButton = item.kind === 'photo' && <AdjustButton item={item} />;

  return (
    <View className="w-full max-w-[680px] gap-3 self-center px-5 pb-6 pt-3">
      <ItemSummary item={item}>{isNarrow && adjustButton}</ItemSummary>
      <ConflictNotice type="item" id={item.id} />
      <JumpToTag onJump={jumpToTerm} onSearch={clearHighlight}>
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
      {/* A new key unmounts the typed fields, which saves them to their item. */}
      <Fragment key={item.id}>
        <FieldsCard item={item} />
        {isFieldEnabled('keywords') && <KeywordSection item={item} />}
        {isFieldEnabled('note') && <NoteSection item={item} />}
      </Fragment>
      <RelatedSection itemId={item.id} />
    </View>
  );
}
