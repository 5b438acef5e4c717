import {useState} from 'react';

import Button from '@/components/common/Button';
import {useSuggestedProjects} from '@/hooks/import/useSuggestedProjects';
import type {ImportSummary} from '@/services/intake/import/outcomes';

import SuggestedProjectsDialog from './SuggestedProjectsDialog';

type Props = {summary: ImportSummary};

/** Offers the folders or album of an import as projects. */
export default function SuggestedProjects({summary}: Props) {
  const {suggestions, isSaving, acceptSuggestions} =
    useSuggestedProjects(summary);
  const [isChoosing, setIsChoosing] = useState(false);
  const [first, second] = suggestions;
  if (!first) return null;

  return (
    <>
      <Button
        label={
          second ? 'Make projects from folders' : `Make project “${first.name}”`
        }
        variant="link"
        disabled={isSaving}
        onPress={() =>
          second ? setIsChoosing(true) : acceptSuggestions([first])
        }
      />
      {isChoosing && (
        <SuggestedProjectsDialog
          suggestions={suggestions}
          onAccept={acceptSuggestions}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
