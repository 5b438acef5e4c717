import {View} from 'react-native';

import KeywordField from '@/components/filing/KeywordField';
import TermChips from '@/components/filing/TermChips';
import {FIELD_LABELS} from '@/constants/fields';
import type {TagDraftState} from '@/hooks/bulkEdit/useTagDraft';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {getTagCoverage, listDraftKeywords} from '@/services/editing/tagDraft';

type Props = {form: TagDraftState};

export default function BulkKeywords({form}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  if (!isFieldEnabled('keywords')) return null;

  return (
    <View className="gap-1">
      <TermChips
        label={FIELD_LABELS.keywords}
        terms={listDraftKeywords(form.draft).map(value => ({
          id: value,
          label: value,
        }))}
        isSelected={value =>
          getTagCoverage(form.draft, {facet: 'keyword', value})
        }
        onToggle={value => form.toggleKeyword({facet: 'keyword', value})}
      />
      <KeywordField {...form.keywordFieldProps} />
    </View>
  );
}
