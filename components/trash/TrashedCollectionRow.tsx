import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import RowText from '@/components/common/RowText';
import {getToggleProps} from '@/components/common/toggleProps';
import type {TrashedCollection} from '@/services/archive/trashedCollections';
import {formatCount} from '@/utils/format';

const TYPE_LABELS = {project: 'Project', board: 'Board'};

type Props = {
  collection: TrashedCollection;
  isSelected: boolean;
  onPress: () => void;
};

export default function TrashedCollectionRow({
  collection,
  isSelected,
  onPress,
}: Props) {
  const {type, name, remainingDays} = collection;
  const remainingText = `${formatCount(remainingDays, 'day')} left`;
  return (
    <Pressable
      role="button"
      aria-label={`${TYPE_LABELS[type]}, ${name}`}
      accessibilityHint={remainingText}
      {...getToggleProps(isSelected)}
      onPress={onPress}
      className="flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'accent' : 'soft'}
      />
      <RowText
        label={name}
        description={`${TYPE_LABELS[type]} · ${remainingText}`}
      />
    </Pressable>
  );
}
