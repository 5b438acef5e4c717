import {router, useIsFocused} from 'expo-router';
import {ScrollView} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import KeyboardSafeView from '@/components/common/KeyboardSafeView';
import LinkRow from '@/components/common/LinkRow';
import ScreenHeader from '@/components/common/ScreenHeader';
import SwitchRow from '@/components/common/SwitchRow';
import ToastSlot from '@/components/common/ToastSlot';
import {useBoardEditor} from '@/hooks/boards/useBoardEditor';
import {useBackButton} from '@/hooks/useBackButton';
import type {BoardContent} from '@/services/boards/boardContent';
import {listPictures, type BoardLayout} from '@/services/boards/layout/page';
import {listCaptionParts} from '@/services/boards/text/captionParts';
import {BOARD_FIELDS} from '@/services/records/boardFields';
import type {Item} from '@/services/records/records';

import BoardTextRow from './BoardTextRow';
import CropEditor from './CropEditor';
import PlateActions from './PlateActions';

type Props = {
  content: BoardContent;
  layout: BoardLayout;
  item: Item;
  onClose: () => void;
};

/** One plate's own choices. Each is saved as it is made. */
export default function PlateEditor({
  content: {id, board, items},
  layout,
  item,
  onClose,
}: Props) {
  const editor = useBoardEditor(id);
  const picture = listPictures(layout).find(
    ({plate}) => plate.item.id === item.id,
  );
  const tagCaption = listCaptionParts(item, {
    ...board,
    captions: {},
    showCaptions: true,
    showCredits: false,
  })
    .map(part => part.text)
    .join(' · ');
  useBackButton(onClose, useIsFocused());

  return (
    <>
      <ScreenHeader
        title={`Plate ${items.indexOf(item) + 1}`}
        onClose={onClose}
      >
        <Button label="Done" variant="compact" onPress={onClose} />
      </ScreenHeader>
      <KeyboardSafeView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerClassName="px-5 pb-5 pt-1"
        >
          {picture && (
            <CropEditor
              picture={picture}
              onChange={position => editor.setCropPosition(item.id, position)}
            />
          )}
          <Card>
            {(['largeIds', 'wholeIds'] as const).map(name => (
              <SwitchRow
                key={name}
                label={BOARD_FIELDS[name].label}
                value={board[name].includes(item.id)}
                onChange={value => editor.setPlateSwitch(item.id, name, value)}
              />
            ))}
            <BoardTextRow
              field={BOARD_FIELDS.captions}
              value={board.captions[item.id] ?? ''}
              placeholder={tagCaption}
              isResettable
              onChange={caption => editor.setCaption(item.id, caption)}
            />
            <LinkRow
              label="Open reference"
              onPress={() => router.push(`/item/${item.id}`)}
            />
          </Card>
          {!board.showCaptions && (
            <AppText variant="note" tone="soft" className="pt-3">
              Captions are off for this Board. Turn them on under Options.
            </AppText>
          )}
        </ScrollView>
      </KeyboardSafeView>
      <ToastSlot />
      <PlateActions
        items={items}
        itemId={item.id}
        editor={editor}
        onClose={onClose}
      />
    </>
  );
}
