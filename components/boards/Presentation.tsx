import {StatusBar} from 'expo-status-bar';
import {useState} from 'react';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import IconButton from '@/components/common/IconButton';
import SafeView from '@/components/common/SafeView';
import ThemeScope from '@/components/common/ThemeScope';
import ZoomView from '@/components/item/ZoomView';
import {usePresentation} from '@/hooks/boards/usePresentation';
import {navigateBack} from '@/hooks/navigation';
import {
  listCaptionParts,
  type CaptionOptions,
} from '@/services/boards/text/captionParts';

import PresentationCaption from './PresentationCaption';

type Props = {
  /** Undefined while loading. */
  itemIds: string[] | undefined;
  captionOptions?: Omit<CaptionOptions, 'showCaptions'>;
};

const FULL_CAPTIONS = {captions: {}, showPlaces: true, showCredits: true};

/** One picture at a time on black. A tap shows or hides the captions. */
export default function Presentation({
  itemIds,
  captionOptions = FULL_CAPTIONS,
}: Props) {
  const {pages, position} = usePresentation(itemIds);
  const [hasCaptions, setHasCaptions] = useState(false);
  const toggleCaptions = () => setHasCaptions(!hasCaptions);

  return (
    <ThemeScope scheme="dark" className="flex-1 bg-black">
      {pages && (
        <ZoomView pages={pages} onClose={navigateBack} onTap={toggleCaptions}>
          <StatusBar hidden />
          {hasCaptions && (
            <PresentationCaption
              position={position}
              parts={listCaptionParts(pages.item, {
                ...captionOptions,
                showCaptions: true,
              })}
            />
          )}
          <SafeView edges={['top', 'right']} className="absolute right-3 top-3">
            <IconButton
              label="Captions"
              icon={
                hasCaptions ? 'chatbox-ellipses' : 'chatbox-ellipses-outline'
              }
              tone="white"
              selected={hasCaptions}
              onPress={toggleCaptions}
              className="bg-neutral-800/80"
            />
          </SafeView>
        </ZoomView>
      )}
      {itemIds?.length === 0 && (
        <EmptyState
          icon="images-outline"
          title="Nothing to present"
          message="Add some photos first."
        >
          <Button label="Close" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      )}
    </ThemeScope>
  );
}
