import {useState} from 'react';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import type {RecordReference} from '@/services/database/conflictRows';

import ConflictNotice from './ConflictNotice';

const PAGE_SIZE = 20;

type Props = {records: RecordReference[]};

export default function ConflictList({records}: Props) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      <AppText tone="soft">
        {records.length === 0
          ? 'Nothing is left to review.'
          : 'Where two devices changed the same field, the later edit is in use. The one that it replaced waits here.'}
      </AppText>
      {records.slice(0, shownCount).map(record => (
        <ConflictNotice key={record.id} {...record} showsRecord />
      ))}
      {records.length > shownCount && (
        <Button
          label="Show more"
          variant="link"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
