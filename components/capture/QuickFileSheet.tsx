import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Chip from '@/components/common/Chip';
import IconButton from '@/components/common/IconButton';
import Sheet from '@/components/common/Sheet';
import CategoryButtons from '@/components/filing/CategoryButtons';
import TypeButtons from '@/components/filing/TypeButtons';
import {getTermLabel} from '@/constants/vocabulary';
import {useQuickFile} from '@/hooks/capture/useQuickFile';

import FilingShortcut from './FilingShortcut';
import ProjectChip from './ProjectChip';
import SameAsLastButton from './SameAsLastButton';

type Props = {itemId: string};

export default function QuickFileSheet({itemId}: Props) {
  const {type, lastFiledItem, labelSubject, ...actions} = useQuickFile(itemId);
  const title = type ? getTermLabel(type) : 'File as';

  const header = (
    <View className="flex-row items-center">
      {type && (
        <IconButton
          label="Back"
          icon="chevron-back"
          onPress={actions.revertType}
          className="-ml-3"
        />
      )}
      <AppText role="heading" variant="heading" className="mr-2 shrink-0">
        {title}
      </AppText>
      <View className="flex-1 items-end">
        <ProjectChip
          renderChip={props => <Chip {...props} numberOfLines={1} />}
          onChange={actions.selectProject}
        />
      </View>
      <Button
        label="Later"
        variant="plain"
        onPress={actions.closeSheet}
        className="-mr-2 ml-1.5"
      />
    </View>
  );

  return (
    <Sheet title={title} header={header} onClose={actions.closeSheet}>
      {!type && (lastFiledItem ?? labelSubject) && (
        <View className="flex-row flex-wrap gap-2">
          {lastFiledItem && (
            <SameAsLastButton
              lastItem={lastFiledItem}
              onPress={() => actions.fileLikeLast(lastFiledItem)}
            />
          )}
          {labelSubject && (
            <FilingShortcut
              label="Label for previous"
              detail="Read its text"
              thumbName={labelSubject.thumbName}
              onPress={() => actions.fileAsLabelFor(labelSubject)}
            />
          )}
        </View>
      )}
      {type ? (
        <CategoryButtons type={type} onSelect={actions.selectCategory} />
      ) : (
        <TypeButtons onSelect={actions.selectType} />
      )}
    </Sheet>
  );
}
