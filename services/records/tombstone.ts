import {TRASH_GROUP} from './field';
import {getStamp} from './header';
import {createBlankRecord, type ArchiveRecord} from './records';
import {mergeVectors} from './versionVectors';

/**
 * `record` deleted for good. It keeps no content, only which edits were deleted
 * and a move to the trash: an edit that it had not seen is merged onto that.
 */
export function createTombstone<Value extends ArchiveRecord>(
  record: Value,
): Value {
  const purgedVector = mergeVectors(record.versionVector, record.purgedVector);
  // Not the latest edit's time, which could beat a restore that was not seen.
  const {at} = getStamp(record, TRASH_GROUP);
  const updatedAt = new Date(at).toISOString();
  const blank = createBlankRecord(record.record, record.id) as Value;
  return {
    ...blank,
    ...(record.unknownType && {unknownType: record.unknownType}),
    updatedAt,
    deletedAt: updatedAt,
    stamps: {...blank.stamps, [TRASH_GROUP]: {rank: 'user', at}},
    purgedVector,
    deleted: true,
  };
}
