import {useState, type ReactNode} from 'react';
import {AccessibilityInfo, Keyboard, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import SearchField from '@/components/common/SearchField';
import type {Term} from '@/constants/vocabulary';
import {showToast} from '@/hooks/feedback';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {getTermGroupLabel, isTermEnabled} from '@/services/editing/termGroups';
import {parseKeywords} from '@/services/editing/textInput';
import type {Tag} from '@/services/records/records';
import {findTerms} from '@/services/search/termSearch';

import ScrollTarget from './ScrollTarget';

const MAX_MATCH_COUNT = 6;

type Props = {
  onJump: (term: Term) => void;
  /** Called whenever the text changes. */
  onSearch: () => void;
  onAddKeywords: (keywords: Tag[]) => void;
  /** A button that shares the field's row. */
  children?: ReactNode;
};

export default function JumpToTag({
  onJump,
  onSearch,
  onAddKeywords,
  children,
}: Props) {
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const [text, setText] = useState('');
  const matches = findTerms(text)
    .filter(term => isTermEnabled(term, enabledFields))
    .slice(0, MAX_MATCH_COUNT);

  function jumpToTerm(term: Term | undefined) {
    if (!term) return;
    Keyboard.dismiss();
    setText('');
    onJump(term);
    AccessibilityInfo.announceForAccessibility(
      `${term.label} is under ${getTermGroupLabel(term)}`,
    );
  }

  function addKeywords() {
    const {value: keywords, error} = parseKeywords(text);
    if (!keywords) return showToast(error);
    onAddKeywords(keywords);
    setText('');
    showToast('Added to Keywords');
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <SearchField
          label="Jump to tag"
          icon="pricetag-outline"
          value={text}
          onChangeText={nextText => {
            setText(nextText);
            onSearch();
          }}
          onSubmit={() => jumpToTerm(matches[0])}
          className="min-w-[150px] flex-1 bg-sheet"
        />
        {children}
      </View>
      {text.trim() !== '' && (
        <ScrollTarget enabled={Keyboard.isVisible()}>
          <ChipGroup>
            {matches.map(term => (
              <Chip
                key={term.id}
                label={`${term.label} in ${getTermGroupLabel(term)}`}
                trailingIcon="arrow-down"
                onPress={() => jumpToTerm(term)}
              />
            ))}
            {matches.length === 0 && isFieldEnabled('keywords') && (
              <Chip label="Add as keyword" icon="add" onPress={addKeywords} />
            )}
          </ChipGroup>
          {matches.length === 0 && (
            <AppText role="status" variant="note" tone="soft" className="py-2">
              No tag has that name.
            </AppText>
          )}
        </ScrollTarget>
      )}
    </View>
  );
}
