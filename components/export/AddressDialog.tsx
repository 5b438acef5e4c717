import xor from 'lodash/xor';
import {useState} from 'react';

import Dialog from '@/components/common/Dialog';
import PagedRowList, {ROWS_PER_PAGE} from '@/components/common/PagedRowList';
import SwitchRow from '@/components/common/SwitchRow';
import type {AddressQuestion} from '@/hooks/export/useAddressQuestion';

type Props = {question: AddressQuestion};

/** A text that was never shown is left out, and asked about the next time. */
export default function AddressDialog({question: {texts, answer}}: Props) {
  const [includedTexts, setIncludedTexts] = useState<string[]>([]);
  const [visibleCount, setVisibleCount] = useState(ROWS_PER_PAGE);
  const answers = texts
    .slice(0, visibleCount)
    .map(text => ({text, isIncluded: includedTexts.includes(text)}));

  return (
    <Dialog
      title={
        texts.length === 1 ? 'This may be an address' : 'These may be addresses'
      }
      message="A client’s home or a famous building? Switch on what may go out. Spolia remembers your answer."
      actions={[{label: 'Continue', onPress: () => answer(answers)}]}
      onClose={() => answer(null)}
    >
      <PagedRowList
        values={texts}
        onShowMore={setVisibleCount}
        renderRow={text => (
          <SwitchRow
            key={text}
            label={text}
            description={includedTexts.includes(text) ? 'Included' : 'Left out'}
            value={includedTexts.includes(text)}
            onChange={() => setIncludedTexts(current => xor(current, [text]))}
          />
        )}
      />
    </Dialog>
  );
}
