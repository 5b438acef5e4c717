import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import type {IconName} from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import {useFieldFilling} from '@/hooks/ocr/useFieldFilling';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {SuggestedField, Suggestions} from '@/services/ocr/suggestions';

import FillActions from './FillActions';

const FIELD_ICONS: Record<SuggestedField, IconName> = {
  title: 'text-outline',
  author: 'person-outline',
  year: 'calendar-outline',
};

type Props = {
  suggestions: Suggestions;
  targetItemId: string;
  onShowOthers: () => void;
};

/** Each field's first option, and the one that "Use all" takes. */
export default function BannerChips({
  suggestions,
  targetItemId,
  onShowOthers,
}: Props) {
  const {isShort} = useWindowShape();
  const {options, best} = suggestions;
  const filling = useFieldFilling(targetItemId, suggestions);
  const {fields, hasValue, fillField} = filling;
  const chips = fields.flatMap(field =>
    options[field]
      .map(value => ({field, value}))
      .filter(({value}, index) => index === 0 || value === best[field]),
  );

  return (
    // A short banner scrolls, so "Use all" goes first there.
    <View className={`gap-1 py-2 ${isShort ? 'flex-col-reverse' : 'flex-col'}`}>
      <View className="flex-row items-start">
        <View className="flex-1">
          <ChipGroup>
            {chips.map(({field, value}) => (
              <Chip
                key={`${field}:${value}`}
                label={String(value)}
                icon={FIELD_ICONS[field]}
                numberOfLines={1}
                selected={hasValue(field, value)}
                onPress={() => fillField(field, value)}
              />
            ))}
          </ChipGroup>
        </View>
        <IconButton
          label="Other suggestions"
          icon="ellipsis-horizontal"
          onPress={onShowOthers}
          className="-mr-2.5"
        />
      </View>
      <FillActions filling={filling} />
    </View>
  );
}
