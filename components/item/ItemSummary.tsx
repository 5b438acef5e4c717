import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import RatingStars from '@/components/common/RatingStars';
import FavouriteButton from '@/components/filing/FavouriteButton';
import ReadTextButton from '@/components/ocr/ReadTextButton';
import {getTermLabel} from '@/constants/vocabulary';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {formatCaption} from '@/services/records/caption';
import {STATUS_LABELS} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

type Props = {
  item: Item;
  /** A button beside Read text. */
  children?: ReactNode;
};

/** Title, caption, status, rating and Read text. */
export default function ItemSummary({item, children}: Props) {
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const {saveItem} = useItemEditor(item);
  const visibleItem = hideDisabledFields(item, enabledFields);
  const caption = formatCaption(visibleItem);
  // Not the category, which the caption starts with.
  const subjectId = item.value ?? visibleItem.room ?? item.type;
  const kindLabel = item.kind === 'video' ? 'Video' : 'Photo';

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {visibleItem.title ??
              (subjectId ? getTermLabel(subjectId) : kindLabel)}
          </AppText>
          {caption !== '' && (
            <AppText variant="note" tone="soft" numberOfLines={3}>
              {caption}
            </AppText>
          )}
          {item.status !== 'filed' && (
            <AppText variant="note" tone="accent">
              {STATUS_LABELS[item.status]}
            </AppText>
          )}
        </View>
        {isFieldEnabled('favourite') && (
          <FavouriteButton
            isFavourite={item.favourite}
            onChange={favourite => saveItem({favourite})}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-y-1">
        {isFieldEnabled('rating') && (
          <RatingStars
            rating={item.rating}
            onChange={rating => saveItem({rating})}
          />
        )}
        {item.kind === 'photo' && (
          <View className="max-w-full flex-row flex-wrap gap-2">
            <ReadTextButton key={item.id} item={item} />
            {children}
          </View>
        )}
      </View>
    </View>
  );
}
