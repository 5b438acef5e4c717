import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import SwitchRow from '@/components/common/SwitchRow';
import {useSendProject} from '@/hooks/export/useSendProject';
import {useSharingOptions} from '@/hooks/export/useSharingOptions';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {ProjectContent} from '@/services/export/sendProject';
import {formatCount} from '@/utils/format';

import ExportDialogs from './ExportDialogs';
import LocationNotice from './LocationNotice';

type Props = {projectId: string; onClose: () => void};

function describeContent({itemIds, boards}: ProjectContent): string {
  if (itemIds.length === 0) return 'Add a reference to this project first.';
  const references = formatCount(itemIds.length, 'tagged reference');
  const contents =
    boards.length > 0
      ? `${references} and ${formatCount(boards.length, 'Board')}`
      : references;
  return `One ZIP of ${contents}. Any computer opens it, and Spolia imports it as a project.`;
}

export default function SendProjectSheet({projectId, onClose}: Props) {
  const {job, content, includesNotes, setIncludesNotes, startSending} =
    useSendProject(projectId, onClose);
  const {includesLocation, notice} = useSharingOptions();
  const {isFieldEnabled} = useEnabledFields();
  if (job.isRunning || job.result) return <ExportDialogs job={job} />;
  if (!content) return null;

  return (
    <Sheet title="Send project" closeLabel="Cancel" onClose={onClose}>
      <AppText tone="soft">{describeContent(content)}</AppText>
      <LocationNotice notice={notice} includesLocation={includesLocation} />
      {isFieldEnabled('note') && (
        <SwitchRow
          label="Include notes"
          description={
            includesNotes
              ? 'Your notes go with their pictures.'
              : 'Your notes stay here.'
          }
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      )}
      <Button
        label="Send"
        disabled={job.isRunning || content.itemIds.length === 0}
        onPress={startSending}
      />
    </Sheet>
  );
}
