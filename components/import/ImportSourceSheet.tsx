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
    description: 'Pictures and sidecars, ZIPs and PDFs',
    icon: 'document-outline',
  },
  {
    action: 'chooseDirectory',
    label: 'Folder',
    description: 'A whole folder, with its subfolders',
    icon: 'folder-outline',
  },
  {
    action: 'pastePicture',
    label: 'Paste',
    description: 'A picture that you have copied',
    icon: 'clipboard-outline',
  },
] as const;

export default function ImportSourceSheet() {
  const sources = useImportSources();
  const hint =
    sources.problem === 'nothingCopied'
      ? 'Nothing was pasted. Copy a picture, and allow Spolia to paste it.'
      : 'Dates, places and keywords come along.';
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
        {sources.problem === 'libraryDenied' && !sources.isWaiting ? (
          <LibraryAccessNote message="Albums need access to your photo library. Photos and Files work without it." />
        ) : (
          <AppText variant="note" tone="soft" className="text-center">
            {sources.isWaiting ? 'Waiting for your selection…' : hint}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}
