import xor from 'lodash/xor';
import {useState} from 'react';

import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import RowList from '@/components/common/RowList';
import SwitchRow from '@/components/common/SwitchRow';
import type {AddressQuestion} from '@/hooks/export/useAddressQuestion';
import {formatNumber} from '@/utils/format';

const TEXTS_PER_PAGE = 30;

type Props = {question: AddressQuestion};

/** A text that was never shown is left out, and asked about the next time. */
export default function AddressDialog({question: {texts, answer}}: Props) {
  const [includedTexts, setIncludedTexts] = useState<string[]>([]);
  const [visibleCount, setVisibleCount] = useState(TEXTS_PER_PAGE);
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
      <RowList>
        {answers.map(({text, isIncluded}) => (
          <SwitchRow
            key={text}
            label={text}
            description={isIncluded ? 'Included' : 'Left out'}
            value={isIncluded}
            onChange={() => setIncludedTexts(current => xor(current, [text]))}
          />
        ))}
      </RowList>
      {texts.length > visibleCount && (
        <Button
          label={`${formatNumber(texts.length - visibleCount)} more`}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + TEXTS_PER_PAGE)}
        />
      )}
    </Dialog>
  );
}
