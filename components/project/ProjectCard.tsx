import {router} from 'expo-router';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import Thumbnail from '@/components/common/Thumbnail';
import type {ProjectSummary} from '@/services/browse/projectSummaries';
import {formatCount} from '@/utils/format';

const COVER_SHAPE = 'aspect-[4/3] w-full';

type Props = {project: ProjectSummary};

export default function ProjectCard({project}: Props) {
  const countLabel = formatCount(project.itemCount, 'reference');
  return (
    <Pressable
      role="button"
      aria-label={project.name}
      accessibilityHint={countLabel}
      onPress={() => router.navigate(`/collection/project/${project.id}`)}
      className="mx-1.5 mb-4 active:opacity-60"
    >
      {project.itemCount > 0 ? (
        <Thumbnail thumbName={project.coverThumbName} className={COVER_SHAPE} />
      ) : (
        <View className={`items-center justify-center bg-stone ${COVER_SHAPE}`}>
          <Icon name="folder-outline" size={28} tone="soft" />
        </View>
      )}
      <AppText variant="strong" numberOfLines={2} className="mt-2">
        {project.name}
      </AppText>
      <AppText variant="mono" tone="soft">
        {countLabel}
      </AppText>
    </Pressable>
  );
}
