import {useState} from 'react';

import RowList from '@/components/common/RowList';
import SwitchRow from '@/components/common/SwitchRow';
import DisclosureRow from '@/components/search/DisclosureRow';
import {
  BOARD_FORMATS,
  BOARD_SWITCH_LABELS,
  type BoardSwitch,
} from '@/constants/boardFormats';
import type {OptionalField} from '@/constants/fields';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {BoardDesign} from '@/services/boards/boardDesign';

/** A switch is hidden while every field that it prints is switched off. */
const PRINTED_FIELDS: Partial<Record<BoardSwitch, OptionalField[]>> = {
  showPlaces: ['place'],
  showCredits: ['credit', 'source'],
  showNotes: ['note'],
};

type Props = {
  board: BoardDesign;
  onChange: (fields: Partial<BoardDesign>) => void;
};

/** The format's switches, folded under a row that lists those that are on. */
export default function BoardSwitches({board, onChange}: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const {isFieldEnabled} = useEnabledFields();
  const {kind, switches} = BOARD_FORMATS[board.format];
  const names = switches.filter(
    name => PRINTED_FIELDS[name]?.some(isFieldEnabled) ?? true,
  );

  return (
    <RowList>
      <DisclosureRow
        label="Options"
        choices={names
          .filter(name => board[name])
          .map(name => ({label: BOARD_SWITCH_LABELS[name]}))}
        isOpen={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        names.map(name => (
          <SwitchRow
            key={name}
            label={BOARD_SWITCH_LABELS[name]}
            description={
              name === 'cropToFill' && kind === 'paged'
                ? 'At 2, 4 or 6 plates a page'
                : undefined
            }
            value={board[name]}
            onChange={value => onChange({[name]: value})}
          />
        ))}
    </RowList>
  );
}
