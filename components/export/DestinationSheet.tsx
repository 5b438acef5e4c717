import AppText from '@/components/common/AppText';
import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';

import LocationNotice from './LocationNotice';

type Props = {
  title: string;
  description: string;
  notice: string;
  includesLocation: boolean;
  directoryDescription: string;
  onZip: () => void;
  onDirectory: () => void;
  onLibrary?: () => void;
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
  onLibrary,
  onClose,
}: Props) {
  function chooseDestination(startExport: () => void) {
    onClose();
    startExport();
  }

  return (
    <Sheet title={title} closeLabel="Cancel" onClose={onClose}>
      <AppText tone="soft">{description}</AppText>
      <LocationNotice notice={notice} includesLocation={includesLocation} />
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
        {onLibrary && (
          <LinkRow
            label="Save to Photos"
            description="Copies in this device’s photo library."
            onPress={() => chooseDestination(onLibrary)}
          />
        )}
      </RowList>
    </Sheet>
  );
}
