import Button from '@/components/common/Button';
import DiscardDialog from '@/components/common/DiscardDialog';
import ScreenHeader from '@/components/common/ScreenHeader';
import {navigateBack} from '@/hooks/navigation';
import {useDiscardPrompt} from '@/hooks/useDiscardPrompt';

type Props = {
  disabled: boolean;
  hasChanges: boolean;
  onSave: () => void;
  /** Omit for a photo that has not been adjusted. */
  onRevert?: () => void;
};

export default function AdjustHeader({
  disabled,
  hasChanges,
  onSave,
  onRevert,
}: Props) {
  const {requestClose, dialogProps} = useDiscardPrompt(
    hasChanges,
    navigateBack,
  );

  return (
    <ScreenHeader title="Adjust" onClose={requestClose}>
      {onRevert && (
        <Button
          label="Revert"
          variant="link"
          disabled={disabled}
          onPress={onRevert}
          className="mr-1"
        />
      )}
      <Button
        label="Save"
        variant="compact"
        disabled={disabled}
        onPress={onSave}
      />
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </ScreenHeader>
  );
}
