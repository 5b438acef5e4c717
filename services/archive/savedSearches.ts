import sortBy from 'lodash/sortBy';

import type {Database} from '@/services/database/database';
import {findRecords} from '@/services/database/recordRows';
import {
  createBlankRecord,
  isActiveRecord,
  RECORD_FIELDS,
  type RecordOf,
} from '@/services/records/records';
import {UserFacingError} from '@/utils/errors';
import {toNameKey} from '@/utils/foldText';
import {normalizeLine} from '@/utils/normalizeLine';

import {getTimestamp, type Archive} from './archive';
import {insertRecord, updateRecords} from './recordEdits';

export type SavedSearch = RecordOf<'savedSearch'>;

export const MAX_SEARCH_NAME_LENGTH = RECORD_FIELDS.savedSearch.name.maxLength;

/** In alphabetical order. */
export async function listSavedSearches(db: Database): Promise<SavedSearch[]> {
  const records = await findRecords(db, 'savedSearch');
  return sortBy(records.filter(isActiveRecord), ({name}) => toNameKey(name));
}

async function parseName({db}: Archive, id: string, input: string) {
  const name = normalizeLine(input);
  if (name === '') throw new UserFacingError('Give the search a name.');
  if ([...name].length > MAX_SEARCH_NAME_LENGTH) {
    throw new UserFacingError(
      `A name can have up to ${MAX_SEARCH_NAME_LENGTH} characters.`,
    );
  }
  const duplicate = (await listSavedSearches(db)).find(
    other => other.id !== id && toNameKey(other.name) === toNameKey(name),
  );
  if (duplicate) {
    throw new UserFacingError(
      `There is already a saved search called “${duplicate.name}”.`,
    );
  }
  return name;
}

export async function createSavedSearch(
  archive: Archive,
  name: string,
  clauses: SavedSearch['clauses'],
): Promise<SavedSearch> {
  const id = archive.createId();
  return insertRecord(archive, {
    ...createBlankRecord('savedSearch', id),
    name: await parseName(archive, id, name),
    clauses,
    createdAt: getTimestamp(archive),
  });
}

export async function renameSavedSearch(
  archive: Archive,
  id: string,
  name: string,
): Promise<void> {
  const fields = {name: await parseName(archive, id, name)};
  await updateRecords(archive, 'savedSearch', [id], fields);
}

export async function setSavedSearchDeleted(
  archive: Archive,
  id: string,
  isDeleted: boolean,
): Promise<void> {
  const deletedAt = isDeleted ? getTimestamp(archive) : null;
  await updateRecords(archive, 'savedSearch', [id], {deletedAt});
}
