import {View} from 'react-native';

import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import BulkTagPage from '@/components/bulkEdit/BulkTagPage';
import Icon from '@/components/common/Icon';
import LinkRow from '@/components/common/LinkRow';
import {useBulkActions} from '@/hooks/bulkEdit/useBulkActions';
import {useWindowShape} from '@/hooks/useWindowShape';

type Props = {itemIds: string[]};

export default function NameVisitRow({itemIds}: Props) {
  const {action, setAction, getFormProps, progressProps} =
    useBulkActions<'name'>(itemIds);
  const {isShort} = useWindowShape();

  return (
    <>
      <View className="flex-row items-center gap-3 rounded-card border border-rule px-4">
        <Icon name="create-outline" />
        <View className="flex-1">
          <LinkRow
            label="Name this visit"
            description={
              isShort ? undefined : 'Title, author, year, materials, project'
            }
            onPress={() => setAction('name')}
          />
        </View>
      </View>
      {action && <BulkTagPage isVisit {...getFormProps('Named')} />}
      <BatchProgressDialog {...progressProps} />
    </>
  );
}
