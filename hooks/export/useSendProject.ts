import {useState} from 'react';

import {
  getProjectContent,
  listProjectTexts,
  sendProject,
} from '@/services/export/sendProject';

import {useArchiveQuery} from '../useArchiveQuery';
import {useServices} from '../useServices';
import {useExportJob} from './useExportJob';
import {useSharingOptions} from './useSharingOptions';

export function useSendProject(projectId: string, onDone: () => void) {
  const services = useServices();
  const {shareLocation} = useSharingOptions();
  const job = useExportJob(onDone);
  const [includesNotes, setIncludesNotes] = useState(false);
  const {data: content} = useArchiveQuery(
    ['projectContent', projectId],
    archive => getProjectContent(archive, projectId),
  );

  function startSending() {
    if (!content) return;
    const selection = {...content, shareLocation, includesNotes};
    job.startExport(async options => {
      await job.askAboutAddresses(
        selection,
        listProjectTexts(content),
        options.signal,
      );
      return sendProject(services, selection, options);
    });
  }

  return {job, content, includesNotes, setIncludesNotes, startSending};
}
