import {create} from 'zustand';

import type {ImportSummary} from '@/services/intake/import/outcomes';
import type {OpenPdf} from '@/services/intake/import/sources/pdfPages';
import type {Progress} from '@/utils/cancellation';

export type PageQuestion = {
  pdf: OpenPdf;
  /** How many more PDFs the import will ask about. */
  remainingCount: number;
  /** Null skips those too. */
  answer: (pageIndexes: number[] | null) => void;
};

type ImportState = {
  isSourceSheetOpen: boolean;
  /** Null while no import runs. */
  progress: Progress | null;
  isCancelling: boolean;
  /** Set while the running import waits for the user to choose pages. */
  pageQuestion: PageQuestion | null;
  /** The finished imports that the user has not dismissed, oldest first. */
  summaries: ImportSummary[];
  isSummaryOpen: boolean;
  openSourceSheet: () => void;
  closeSourceSheet: () => void;
  addSummary: (summary: ImportSummary) => void;
  openSummary: () => void;
  dismissSummary: () => void;
};

export const useImportStore = create<ImportState>(set => ({
  isSourceSheetOpen: false,
  progress: null,
  isCancelling: false,
  pageQuestion: null,
  summaries: [],
  isSummaryOpen: false,
  openSourceSheet: () => set({isSourceSheetOpen: true}),
  closeSourceSheet: () => set({isSourceSheetOpen: false}),
  addSummary: summary =>
    set(state => ({summaries: [...state.summaries, summary]})),
  openSummary: () => set({isSummaryOpen: true}),
  dismissSummary: () =>
    set(state => ({summaries: state.summaries.slice(1), isSummaryOpen: false})),
}));
