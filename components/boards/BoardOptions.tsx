import {memo} from 'react';

import Card from '@/components/common/Card';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import {
  BOARD_FORMAT_IDS,
  BOARD_FORMATS,
  PLATES_PER_PAGE_CHOICES,
} from '@/constants/boardFormats';
import {DEFAULT_BOARD_TITLE} from '@/services/boards/boardDescription';
import type {BoardDesign} from '@/services/boards/boardDesign';
import {BOARD_FIELDS} from '@/services/records/boardFields';

import BoardSwitches from './BoardSwitches';
import BoardTextRow from './BoardTextRow';

type Props = {
  board: BoardDesign;
  onChange: (fields: Partial<BoardDesign>) => void;
};

function BoardOptions({board, onChange}: Props) {
  const isPaged = BOARD_FORMATS[board.format].kind === 'paged';

  const renderTextRow = (
    name: 'title' | 'subtitle' | 'introduction',
    placeholder: string,
  ) => (
    <BoardTextRow
      field={BOARD_FIELDS[name]}
      value={board[name]}
      placeholder={placeholder}
      onChange={value => onChange({[name]: value})}
    />
  );

  return (
    <>
      <ChipGroup label={BOARD_FIELDS.format.label}>
        {BOARD_FORMAT_IDS.map(format => (
          <Chip
            key={format}
            label={BOARD_FORMATS[format].label}
            selected={format === board.format}
            onPress={() => onChange({format})}
          />
        ))}
      </ChipGroup>
      {isPaged && (
        <ChipGroup label={BOARD_FIELDS.platesPerPage.label}>
          {[null, ...PLATES_PER_PAGE_CHOICES].map(platesPerPage => (
            <Chip
              key={String(platesPerPage)}
              label={String(platesPerPage ?? 'Auto')}
              selected={platesPerPage === board.platesPerPage}
              onPress={() => onChange({platesPerPage})}
            />
          ))}
        </ChipGroup>
      )}
      <Card>
        {renderTextRow('title', DEFAULT_BOARD_TITLE)}
        {renderTextRow('subtitle', 'Add subtitle')}
        {isPaged && renderTextRow('introduction', 'Add introduction')}
        <BoardSwitches board={board} onChange={onChange} />
      </Card>
    </>
  );
}

export default memo(BoardOptions);
