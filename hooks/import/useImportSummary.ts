import {usePathname} from 'expo-router';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {takeStaleImportMarker} from '@/services/intake/import/importMarker';
import {useImportStore} from '@/store/importStore';
import {useOverlayStore} from '@/store/overlayStore';

/** Opens a finished import's summary as soon as that interrupts nothing. */
export function useImportSummary() {
  const {archive} = useServices();
  const summary = useImportStore(state => state.summaries[0]);
  const isSummaryOpen = useImportStore(state => state.isSummaryOpen);
  const openSummary = useImportStore(state => state.openSummary);
  const hasOverlay = useOverlayStore(state => state.overlayIds.length > 0);
  const isCameraOpen = usePathname().startsWith('/capture');

  useEffect(() => {
    runAction('The last import could not be checked', async () => {
      if (!(await takeStaleImportMarker(archive))) return;
      useImportStore.getState().addSummary({
        outcomes: [],
        stopReason: 'interrupted',
        remainingCount: 0,
      });
    });
  }, [archive]);

  useEffect(() => {
    const isUserBusy = isCameraOpen || hasOverlay || Keyboard.isVisible();
    if (summary && !isUserBusy) openSummary();
  }, [summary, isCameraOpen, hasOverlay, openSummary]);

  return {summary: isSummaryOpen ? summary : undefined, isCameraOpen};
}
