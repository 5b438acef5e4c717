import AppText from '@/components/common/AppText';
import ScrollScreen from '@/components/common/ScrollScreen';
import SearchField from '@/components/common/SearchField';
import TermChips from '@/components/filing/TermChips';
import TermCard from '@/components/settings/TermCard';
import {useVocabularyReference} from '@/hooks/settings/useVocabularyReference';

export default function VocabularyRoute() {
  const {text, setText, sections, sectionId, setSectionId, groups} =
    useVocabularyReference();

  return (
    <ScrollScreen title="Vocabulary">
      <AppText tone="soft">
        Every tag you can file with, and the other words that lead to it.
      </AppText>
      <SearchField
        label="Find a tag"
        value={text}
        onChangeText={setText}
        className="bg-sheet"
      />
      {sections && (
        <TermChips
          terms={sections}
          isSelected={id => id === sectionId}
          onToggle={setSectionId}
        />
      )}
      {groups.map(([label, terms]) => (
        <TermCard key={label} label={label} terms={terms} />
      ))}
      {groups.length === 0 && (
        <AppText role="status" tone="soft">
          No tag has that name. You can add it to a reference as a keyword.
        </AppText>
      )}
    </ScrollScreen>
  );
}
