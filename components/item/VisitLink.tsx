import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import {openCollection} from '@/hooks/browse/openCollection';
import {useIsSettled} from '@/hooks/item/useIsSettled';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import type {Item} from '@/services/records/records';
import {listVisitItemIds} from '@/services/visits/findVisits';
import {formatDate} from '@/utils/dates';
import {formatNumber} from '@/utils/format';

type Props = {item: Item};

export default function VisitLink({item}: Props) {
  const {data: ids = []} = useArchiveQuery(
    ['visit', item.id],
    archive => listVisitItemIds(archive, item.id),
    {enabled: useIsSettled(item.id)},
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
