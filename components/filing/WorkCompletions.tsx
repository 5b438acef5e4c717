import {Keyboard, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import Thumbnail from '@/components/common/Thumbnail';
import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {GeoPoint} from '@/services/capabilities/places';
import {findWorks} from '@/services/editing/workEdits';
import {formatDistance} from '@/services/places/mapLabels';
import {formatYears} from '@/services/records/caption';
import {listWorks, type Work} from '@/services/search/works';

import ScrollTarget from './ScrollTarget';

type Props = {
  text: string;
  position: GeoPoint | null;
  excludedItemId?: string;
  onSelect: (work: Work) => void;
};

export default function WorkCompletions({
  text,
  position,
  excludedItemId,
  onSelect,
}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  const works = useSnapshotQuery(archive => listWorks(archive, excludedItemId));
  const matches = findWorks(works ?? [], text, position);
  if (matches.length === 0) return null;

  return (
    <ScrollTarget enabled={Keyboard.isVisible()}>
      {matches.map(({work, distanceMeters}) => {
        const detail = [
          isFieldEnabled('author') && work.author,
          isFieldEnabled('year') && formatYears(work),
          isFieldEnabled('place') &&
            distanceMeters !== null &&
            `${formatDistance(distanceMeters)} away`,
        ]
          .filter(Boolean)
          .join(' · ');
        return (
          <Pressable
            key={`${work.title}:${work.author}`}
            role="button"
            aria-label={work.title}
            accessibilityHint={detail}
            onPress={() => onSelect(work)}
            className="mb-2 flex-row items-center gap-2.5 rounded-card bg-stone p-2 active:opacity-60"
          >
            <Thumbnail thumbName={work.thumbName} className="h-10 w-10" />
            <View className="flex-1">
              <AppText variant="strong" numberOfLines={2}>
                {work.title}
              </AppText>
              {detail !== '' && (
                <AppText variant="note" tone="soft">
                  {detail}
                </AppText>
              )}
            </View>
          </Pressable>
        );
      })}
    </ScrollTarget>
  );
}
