import {FlashList} from '@shopify/flash-list';
import {Keyboard, View} from 'react-native';

import NoMatches from '@/components/browse/NoMatches';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {ProjectSummary} from '@/services/browse/projectSummaries';

import ProjectCard from './ProjectCard';

const WINDOW_WIDTH_PER_COLUMN = 300;

// With each card's own margin, this makes the 20 pt side margin.
const CONTENT_STYLE = {paddingHorizontal: 14};

type Props = {
  projects: ProjectSummary[];
  isFiltered: boolean;
  onNewProject: () => void;
};

export default function ProjectList({
  projects,
  isFiltered,
  onNewProject,
}: Props) {
  const {scaledWidth} = useWindowShape();
  const buttonProps = {
    label: 'New project',
    icon: 'add',
    onPress: onNewProject,
  } as const;

  if (projects.length === 0 && isFiltered) return <NoMatches />;
  if (projects.length === 0) {
    return (
      <EmptyState
        icon="folder-outline"
        title="No projects yet"
        message="A project gathers the references for one job, brief or trip."
      >
        <Button {...buttonProps} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={projects}
      numColumns={Math.ceil(scaledWidth / WINDOW_WIDTH_PER_COLUMN)}
      renderItem={({item}) => <ProjectCard project={item} />}
      keyExtractor={project => project.id}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="min-h-[52px] flex-row flex-wrap items-center justify-between py-1 pl-1.5">
          <AppText role="heading" variant="heading">
            Projects
          </AppText>
          <Button variant="link" {...buttonProps} />
        </View>
      }
      ListFooterComponent={<SafeView edges={['bottom']} />}
      maintainVisibleContentPosition={{disabled: true}}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
    />
  );
}
