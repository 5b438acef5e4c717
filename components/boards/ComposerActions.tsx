import {router} from 'expo-router';

import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';

type Props = {
  boardId: string;
  isCompact: boolean;
  disabled: boolean;
  onExport: () => void;
};

export default function ComposerActions({
  boardId,
  isCompact,
  disabled,
  onExport,
}: Props) {
  const presentProps = {
    label: 'Present',
    icon: 'play-outline',
    disabled,
    onPress: () => router.navigate(`/present/board/${boardId}`),
  } as const;

  return (
    <>
      {isCompact ? (
        <IconButton {...presentProps} className="mr-1 bg-stone" />
      ) : (
        <Button {...presentProps} variant="secondary" className="!bg-sheet" />
      )}
      <Button
        label="Export"
        icon={isCompact ? undefined : 'share-outline'}
        disabled={disabled}
        onPress={onExport}
      />
    </>
  );
}
