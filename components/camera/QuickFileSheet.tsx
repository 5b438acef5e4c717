import {useState} from 'react';

import Sheet from '@/components/common/Sheet';
import CategoryButtons from '@/components/filing/CategoryButtons';
import TypeButtons from '@/components/filing/TypeButtons';
import {getTermLabel, type ItemType} from '@/constants/vocabulary';
import type {Filing} from '@/services/archive/filing';

type Props = {onFile: (filing: Partial<Filing>) => void; onClose: () => void};

export default function QuickFileSheet({onFile, onClose}: Props) {
  const [type, setType] = useState<ItemType | null>(null);
  return (
    <Sheet
      title={type ? getTermLabel(type) : 'File as'}
      closeLabel="Later"
      onClose={onClose}
    >
      {type ? (
        <CategoryButtons
          type={type}
          onSelect={category => {
            onFile({category});
            onClose();
          }}
        />
      ) : (
        <TypeButtons
          onSelect={selectedType => {
            onFile({type: selectedType});
            setType(selectedType);
          }}
        />
      )}
    </Sheet>
  );
}
