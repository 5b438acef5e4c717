import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import {useOriginalDownload} from '@/hooks/sync/useOriginalDownload';

type Props = {itemId: string};

/** Mount it over a picture whose file is absent: it fetches that file. */
export default function OriginalDownload({itemId}: Props) {
  const {message, action} = useOriginalDownload(itemId);
  return (
    <View className="mx-14 max-w-[320px] gap-2 self-center rounded-sheet bg-black/70 px-3.5 py-2.5">
      <View role="status" className="flex-row items-center gap-2">
        <Icon
          name={action ? 'cloud-offline-outline' : 'cloud-download-outline'}
          size={16}
          tone="white"
        />
        <AppText variant="note" tone="white" className="shrink">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="compact" />}
    </View>
  );
}
