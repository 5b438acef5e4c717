import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import SectionLabel from '@/components/common/SectionLabel';
import {FIELD_LABELS} from '@/constants/fields';
import {useFieldFilling} from '@/hooks/ocr/useFieldFilling';
import type {Suggestions} from '@/services/ocr/suggestions';

import FillActions from './FillActions';
import LinePicker from './LinePicker';

type Props = {suggestions: Suggestions; targetItemId: string};

export default function SuggestionGroups({suggestions, targetItemId}: Props) {
  const {lines, options} = suggestions;
  const filling = useFieldFilling(targetItemId, suggestions);
  const {fields, listOptions, hasValue, fillField} = filling;
  const [pickerField, setPickerField] = useState<'title' | 'author' | null>(
    null,
  );
  const shownFields = fields.filter(
    field => field !== 'year' || options.year.length > 0,
  );

  return (
    <>
      {shownFields.map(field => (
        <ChipGroup key={field} label={FIELD_LABELS[field]}>
          {listOptions(field).map(value => (
            <Chip
              key={value}
              label={String(value)}
              selected={hasValue(field, value)}
              onPress={() => fillField(field, value)}
            />
          ))}
          {field !== 'year' && (
            <Chip
              label="Pick a line"
              icon="list-outline"
              onPress={() => setPickerField(field)}
            />
          )}
        </ChipGroup>
      ))}
      <FillActions filling={filling} />
      <View className="gap-1 border-t border-rule pt-3">
        <SectionLabel>Saved for search</SectionLabel>
        <AppText selectable variant="note" tone="soft" numberOfLines={4}>
          {lines.join(' / ')}
        </AppText>
      </View>
      {pickerField && (
        <LinePicker
          title={`Pick the ${pickerField}`}
          lines={lines}
          onPick={line => fillField(pickerField, line)}
          onClose={() => setPickerField(null)}
        />
      )}
    </>
  );
}
