import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import SectionLabel from '@/components/common/SectionLabel';
import {useConflict} from '@/hooks/conflicts/useConflict';
import type {RecordReference} from '@/services/database/conflictRows';

import ConflictedRecordLink from './ConflictedRecordLink';

type Props = RecordReference & {
  /** Names the record and opens it, for a notice away from the record's screen. */
  showsRecord?: boolean;
  className?: string;
};

export default function ConflictNotice({
  type,
  id,
  showsRecord,
  className,
}: Props) {
  const conflict = useConflict({type, id});
  if (!conflict) return null;
  const {applyResolution} = conflict;

  return (
    <View className={className}>
      <Card>
        {showsRecord ? (
          <ConflictedRecordLink record={conflict.record} />
        ) : (
          <View className="flex-row items-center gap-3 py-3.5">
            <Icon name="swap-horizontal-outline" tone="accent" />
            <AppText role="heading" variant="strong" className="flex-1">
              Also edited on another device
            </AppText>
          </View>
        )}
        <View className="gap-3 py-3.5">
          {conflict.lines.map(({label, replaced, current}) => (
            <View key={label + replaced + current} className="gap-1">
              <SectionLabel>{label}</SectionLabel>
              <AppText variant="note" numberOfLines={8}>
                Current: {current}
              </AppText>
              <AppText variant="note" tone="soft" numberOfLines={8}>
                Replaced: {replaced}
              </AppText>
            </View>
          ))}
        </View>
        <View className="-mx-2 flex-row flex-wrap justify-end py-0.5">
          <Button
            label="Keep current"
            variant="plain"
            onPress={() => applyResolution('current')}
          />
          <Button
            label="Use replaced"
            variant="link"
            onPress={() => applyResolution('replaced')}
          />
          {conflict.canKeepBoth && (
            <Button
              label="Keep both"
              variant="link"
              onPress={() => applyResolution('both')}
            />
          )}
        </View>
      </Card>
    </View>
  );
}
