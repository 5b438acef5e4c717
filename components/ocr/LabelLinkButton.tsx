import Button from '@/components/common/Button';
import {useLabelLink} from '@/hooks/ocr/useLabelLink';
import type {Item} from '@/services/records/records';

import SubjectPicker from './SubjectPicker';

type Props = {item: Item};

/** Shown for a photo that could be a label: a Graphic, or one not yet filed. */
export default function LabelLinkButton({item}: Props) {
  const link = useLabelLink(item.id);
  const canBeLabel =
    item.kind === 'photo' && (item.type === null || item.type === 'graphic');
  if (!canBeLabel) return null;

  return (
    <>
      {item.labelForId === null ? (
        <Button
          label="Attach as label"
          icon="link-outline"
          variant="compact"
          onPress={link.openPicker}
        />
      ) : (
        <Button
          label="Unlink label"
          icon="unlink-outline"
          variant="compact"
          onPress={link.unlinkLabel}
        />
      )}
      {link.isPickerOpen && (
        <SubjectPicker
          labelId={item.id}
          onPick={link.attachLabel}
          onClose={link.closePicker}
        />
      )}
    </>
  );
}
