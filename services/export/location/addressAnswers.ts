/** Whether the user lets each possible address go out. The answers sync. */

import type {Archive} from '@/services/archive/archive';
import {commitChanges} from '@/services/archive/commitChanges';
import type {Database} from '@/services/database/database';
import {getSettings} from '@/services/database/settingsRecord';
import {hashText} from '@/services/records/recordText';
import {foldText} from '@/utils/foldText';

export type AddressAnswer = {text: string; isIncluded: boolean};
type StoredAnswers = Record<string, boolean>;

/** A hash, so that the text itself does not outlive its references. */
export function toAnswerKey(text: string): string {
  return hashText(foldText(text));
}

async function updateAnswers(
  archive: Archive,
  update: (answers: StoredAnswers) => StoredAnswers,
) {
  await commitChanges(archive, 'user', async tx => {
    const previous = await getSettings(tx);
    const addressAnswers = update(previous.addressAnswers);
    return [{previous, next: {...previous, addressAnswers}}];
  });
}

export function saveAddressAnswers(
  archive: Archive,
  answers: AddressAnswer[],
): Promise<void> {
  const entries = answers.map(
    ({text, isIncluded}) => [toAnswerKey(text), isIncluded] as const,
  );
  return updateAnswers(archive, stored => ({
    ...stored,
    ...Object.fromEntries(entries),
  }));
}

export function clearAddressAnswers(archive: Archive): Promise<void> {
  return updateAnswers(archive, () => ({}));
}

export async function countAddressAnswers(db: Database): Promise<number> {
  return Object.keys((await getSettings(db)).addressAnswers).length;
}
