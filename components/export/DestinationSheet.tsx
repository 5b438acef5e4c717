import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';

type Props = {
  title: string;
  description: string;
  /** Says what happens to location, before anything is exported. */
  notice: string;
  includesLocation: boolean;
  directoryDescription: string;
  onZip: () => void;
  onDirectory: () => void;
  onClose: () => void;
};

export default function DestinationSheet({
  title,
  description,
  notice,
  includesLocation,
  directoryDescription,
  onZip,
  onDirectory,
  onClose,
}: Props) {
  function chooseDestination(startExport: () => void) {
    onClose();
    startExport();
  }

  return (
    <Sheet title={title} closeLabel="Cancel" onClose={onClose}>
      <AppText tone="soft">{description}</AppText>
      <View className="flex-row items-center gap-3 rounded-card bg-paper p-3.5">
        <Icon
          name={
            includesLocation ? 'location-outline' : 'shield-checkmark-outline'
          }
          tone={includesLocation ? 'accent' : 'ink'}
        />
        <AppText variant="note" className="flex-1">
          {notice}
        </AppText>
      </View>
      <RowList>
        <LinkRow
          label="ZIP"
          description="One file to send or save, up to 2 GB."
          onPress={() => chooseDestination(onZip)}
        />
        <LinkRow
          label="Folder"
          description={directoryDescription}
          onPress={() => chooseDestination(onDirectory)}
        />
      </RowList>
    </Sheet>
  );
}
