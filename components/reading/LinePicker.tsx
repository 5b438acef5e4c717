import {View} from 'react-native';

import LinkRow from '@/components/common/LinkRow';
import Sheet from '@/components/common/Sheet';
import {tidyPhrase} from '@/services/reading/phrases';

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
      <View>
        {lines.map(tidyPhrase).map((line, index) => (
          <View key={index} className="border-t border-rule">
            <LinkRow label={line} icon="add" onPress={() => pickLine(line)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
