import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import {tidyPhrase} from '@/services/ocr/phrases';

type Props = {
  title: string;
  lines: string[];
  onPick: (line: string) => void;
  onClose: () => void;
};

export default function LinePicker({title, lines, onPick, onClose}: Props) {
  function pickLine(line: string) {
    onPick(line);
    onClose();
  }

  return (
    <Sheet title={title} closeLabel="Cancel" onClose={onClose}>
      <RowList>
        {lines.map(tidyPhrase).map((line, index) => (
          <LinkRow
            key={index}
            label={line}
            icon="add"
            onPress={() => pickLine(line)}
          />
        ))}
      </RowList>
    </Sheet>
  );
}
