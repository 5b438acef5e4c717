import {router, type Href} from 'expo-router';
import {View} from 'react-native';

import LinkRow from '@/components/common/LinkRow';
import Thumbnail from '@/components/common/Thumbnail';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {describeItem} from '@/services/records/itemDescription';
import type {ArchiveRecord} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

function getLink(
  record: ArchiveRecord,
  enabledFields: string[],
): [string, Href] {
  switch (record.record) {
    case 'item':
      return [
        describeItem(hideDisabledFields(record, enabledFields)),
        `/item/${record.id}`,
      ];
    case 'project':
      return [`Project, ${record.name}`, `/collection/project/${record.id}`];
    case 'board':
      return [`Board, ${record.title || 'Untitled'}`, `/boards/${record.id}`];
    default:
      return ['Saved search', '/reference'];
  }
}

type Props = {record: ArchiveRecord};

export default function ConflictedRecordLink({record}: Props) {
  const [label, href] = getLink(record, useEnabledFields().enabledFields);
  return (
    <View className="flex-row items-center gap-3 py-2.5">
      {record.record === 'item' && (
        <Thumbnail thumbName={record.thumbName} className="h-14 w-14" />
      )}
      <View className="flex-1">
        <LinkRow label={label} onPress={() => router.navigate(href)} />
      </View>
    </View>
  );
}
