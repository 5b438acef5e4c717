import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Sheet from '@/components/common/Sheet';
import {useImportSources} from '@/hooks/import/useImportSources';

import LibraryAccessNote from './LibraryAccessNote';
import SourceButton from './SourceButton';

const SOURCES = [
  {
    action: 'choosePhotos',
    label: 'Photos',
    description: 'Pick photos and videos from your library',
    icon: 'image-outline',
  },
  {
    action: 'chooseAlbum',
    label: 'Album',
    description: 'A whole album, or some of it',
    icon: 'albums-outline',
  },
  {
    action: 'chooseFiles',
    label: 'Files',
    description: 'Scans, Lightroom exports and sidecars',
    icon: 'folder-outline',
  },
] as const;

export default function ImportSourceSheet() {
  const sources = useImportSources();
  return (
    <Sheet title="Import from" closeLabel="Cancel" onClose={sources.closeSheet}>
      <View className="gap-2">
        {SOURCES.map(({action, ...source}) => (
          <SourceButton
            key={action}
            {...source}
            disabled={sources.isWaiting}
            onPress={sources[action]}
          />
        ))}
      </View>
      <View aria-live="polite">
        {sources.isLibraryDenied && !sources.isWaiting ? (
          <LibraryAccessNote message="Albums need access to your photo library. Photos and Files work without it." />
        ) : (
          <AppText variant="note" tone="soft" className="text-center">
            {sources.isWaiting
              ? 'Waiting for your selection…'
              : 'Dates, places and keywords come along.'}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}
