import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import {openCollection} from '@/hooks/browse/openCollection';
import {useIsSettled} from '@/hooks/item/useIsSettled';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import type {Item, RecordChange} from '@/services/records/records';
import {listVisitItemIds} from '@/services/visits/findVisits';
import {formatDate} from '@/utils/dates';
import {formatNumber} from '@/utils/format';

const VISIT_FIELDS = [
  'capturedAt',
  'isDateEstimated',
  'lat',
  'lng',
  'deletedAt',
] as const;

type Props = {item: Item};

function canChangeVisits({previous, next}: RecordChange): boolean {
  if (next.record !== 'item') return false;
  return (
    previous?.record !== 'item' ||
    VISIT_FIELDS.some(field => previous[field] !== next[field])
  );
}

export default function VisitLink({item}: Props) {
  const {data: ids = []} = useArchiveQuery(
    ['visit', item.id],
    archive => listVisitItemIds(archive, item.id),
    {enabled: useIsSettled(item.id), isAffectedBy: canChangeVisits},
  );
  if (ids.length < 2) return null;

  return (
    <Card>
      <LinkRow
        label={`All ${formatNumber(ids.length)} from this visit`}
        onPress={() =>
          openCollection(`Visit on ${formatDate(item.capturedAt)}`, {ids})
        }
      />
    </Card>
  );
}
