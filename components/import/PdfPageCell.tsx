import {Image} from 'expo-image';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {usePageThumbnail} from '@/hooks/import/usePageThumbnail';

import CheckBadge from './CheckBadge';

type Props = {
  pdfUri: string;
  pageIndex: number;
  isSelected: boolean;
  onToggle: () => void;
};

export default function PdfPageCell({
  pdfUri,
  pageIndex,
  isSelected,
  onToggle,
}: Props) {
  const {data: thumbnailUri, isError} = usePageThumbnail(pdfUri, pageIndex);
  const label = `Page ${pageIndex + 1}`;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onToggle}
      className="gap-1 p-1.5 active:opacity-60"
    >
      <View
        className={`aspect-square border-2 bg-stone p-1.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
      >
        <Image
          accessibilityLabel=""
          source={thumbnailUri}
          recyclingKey={label}
          contentFit="contain"
          cachePolicy="memory"
          style={{flex: 1}}
        />
        <CheckBadge isSelected={isSelected} />
      </View>
      <AppText variant="mono" tone="soft">
        {isError ? `${label} · No preview` : label}
      </AppText>
    </Pressable>
  );
}
