import groupBy from 'lodash/groupBy';

import type {
  ImportOutcome,
  ImportSummary,
} from '@/services/intake/import/outcomes';
import {NOT_ENOUGH_SPACE_ADVICE} from '@/utils/errors';
import {formatCount} from '@/utils/format';

const STATUS_ORDER = [
  'added',
  'restored',
  'updated',
  'repaired',
  'skipped',
  'failed',
] as const;

const STOP_TEXTS = {
  cancelled: {
    title: 'Import cancelled',
    advice: 'Choose the same files again to finish.',
  },
  noSpace: {title: 'Not enough space', advice: NOT_ENOUGH_SPACE_ADVICE},
  interrupted: {
    title: 'Import cut short',
    advice:
      'Spolia closed during an import. Choose the same files again to finish. Nothing is added twice.',
  },
};

export type OutcomeGroup = Pick<ImportOutcome, 'status' | 'reason'> & {
  names: string[];
};

export function getSummaryTitle({stopReason}: ImportSummary): string {
  return stopReason ? STOP_TEXTS[stopReason].title : 'Import finished';
}

function describeResult({outcomes, projects = []}: ImportSummary) {
  if (outcomes.length === 0)
    return 'There were no photos, videos or PDFs in what you chose.';
  const sentences = projects.map(({name, itemCount, boardCount}) => {
    const boards =
      boardCount > 0 ? ` and ${formatCount(boardCount, 'Board')}` : '';
    return `The project “${name}” came with ${formatCount(itemCount, 'reference')}${boards}.`;
  });
  return sentences.join(' ') || undefined;
}

export function getSummaryMessage(summary: ImportSummary): string | undefined {
  if (!summary.stopReason) return describeResult(summary);
  if (summary.stopReason === 'interrupted')
    return STOP_TEXTS.interrupted.advice;
  const count = formatCount(summary.remainingCount, 'file');
  return `${count} left to import. ${STOP_TEXTS[summary.stopReason].advice}`;
}

/** One group for each status and reason. */
export function groupOutcomes({outcomes}: ImportSummary): OutcomeGroup[] {
  const outcomesByStatus = groupBy(outcomes, 'status');
  return STATUS_ORDER.flatMap(status =>
    Object.values(groupBy(outcomesByStatus[status], 'reason')).map(group => ({
      status,
      reason: group[0]?.reason,
      names: group.map(outcome => outcome.name),
    })),
  );
}
