import BoardLinks from '@/components/boards/BoardLinks';
import AppText from '@/components/common/AppText';
import ConflictNotice from '@/components/conflicts/ConflictNotice';
import type {Project} from '@/services/records/records';

const SECTION_CLASSES = 'max-w-[560px] px-5 pb-3';

type Props = {project: Project};

/** What stands above a project's grid. */
export default function ProjectSummary({project}: Props) {
  return (
    <>
      {project.description !== '' && (
        <AppText tone="soft" className={SECTION_CLASSES}>
          {project.description}
        </AppText>
      )}
      <BoardLinks projectId={project.id} className={SECTION_CLASSES} />
      <ConflictNotice
        type="project"
        id={project.id}
        className={SECTION_CLASSES}
      />
    </>
  );
}
