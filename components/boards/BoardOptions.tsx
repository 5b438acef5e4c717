import {memo, useState} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import FieldRow from '@/components/common/FieldRow';
import SwitchRow from '@/components/common/SwitchRow';
import TextField from '@/components/common/TextField';
import {
  BOARD_FORMAT_IDS,
  BOARD_FORMATS,
  BOARD_SWITCH_LABELS,
  MAX_BOARD_TITLE_LENGTH,
} from '@/constants/boardFormats';
import {DEFAULT_BOARD_TITLE} from '@/services/boards/boardDescription';
import type {BoardDesign} from '@/services/boards/boardDesign';

const COMMON_SWITCHES = [
  'showCaptions',
  'showPlaces',
  'showMark',
  'cropToFill',
] as const;

const SWITCHES_BY_KIND = {
  poster: [...COMMON_SWITCHES, 'landscape'],
  journal: [...COMMON_SWITCHES, 'showNotes'],
  feed: COMMON_SWITCHES,
} as const;

type Props = {
  board: BoardDesign;
  onChange: (fields: Partial<BoardDesign>) => void;
};

function TitleRow({board, onChange}: Props) {
  // While typing, the saved title is a moment behind and would move the cursor.
  const [draft, setDraft] = useState<string | null>(null);
  return (
    <FieldRow label="Title">
      <TextField
        label="Title"
        placeholder={DEFAULT_BOARD_TITLE}
        value={draft ?? board.title}
        maxLength={MAX_BOARD_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={title => {
          setDraft(title);
          onChange({title: title.replace(/\s/g, ' ')});
        }}
        onBlur={() => setDraft(null)}
        multiline
        blurOnSubmit
        className="px-0 py-3.5 leading-[21px]"
      />
    </FieldRow>
  );
}

function BoardOptions({board, onChange}: Props) {
  return (
    <View className="gap-3">
      <ChipGroup label="Format">
        {BOARD_FORMAT_IDS.map(format => (
          <Chip
            key={format}
            label={BOARD_FORMATS[format].label}
            selected={format === board.format}
            onPress={() => onChange({format})}
          />
        ))}
      </ChipGroup>
      <Card>
        <TitleRow board={board} onChange={onChange} />
        {SWITCHES_BY_KIND[BOARD_FORMATS[board.format].kind].map(field => (
          <SwitchRow
            key={field}
            label={BOARD_SWITCH_LABELS[field]}
            value={board[field]}
            onChange={value => onChange({[field]: value})}
          />
        ))}
      </Card>
    </View>
  );
}

export default memo(BoardOptions);
