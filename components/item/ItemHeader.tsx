import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import ShareButton from '@/components/export/ShareButton';
import DeleteDialog from '@/components/trash/DeleteDialog';
import {useIsNarrow} from '@/hooks/item/useIsNarrow';
import type {ItemPages} from '@/hooks/item/useItemDetail';
import {navigateBack} from '@/hooks/navigation';
import {formatDateTime} from '@/utils/dates';

import PageButtons from './PageButtons';

type Props = {pages: ItemPages; onDelete: () => void};

function abbreviateMonth(date: string): string {
  return date.replace(/[a-z]+/i, monthName => monthName.slice(0, 3));
}

export default function ItemHeader({pages, onDelete}: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isNarrow = useIsNarrow();
  const dateTime = abbreviateMonth(formatDateTime(pages.item.capturedAt));

  return (
    <View className="min-h-[60px] flex-row items-center px-2 pt-2">
      <IconButton label="Back" icon="chevron-back" onPress={navigateBack} />
      <View className="flex-1 flex-row items-center justify-center">
        <PageButtons pages={pages} tone="soft">
          <AppText
            variant="mono"
            tone="soft"
            maxFontSizeMultiplier={1.3}
            className="shrink text-center"
          >
            {isNarrow ? dateTime.replace(' · ', '\n') : dateTime}
          </AppText>
        </PageButtons>
      </View>
      <ShareButton item={pages.item} />
      <IconButton
        label="Delete"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteDialog
          itemCount={1}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}
