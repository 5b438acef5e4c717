import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import FilingChips from '@/components/filing/FilingChips';
import InputRow from '@/components/filing/InputRow';
import KeywordField from '@/components/filing/KeywordField';
import TagFacetChips from '@/components/filing/TagFacetChips';
import TermChips from '@/components/filing/TermChips';
import {FIELD_LABELS} from '@/constants/fields';
import type {TagDraftState} from '@/hooks/bulkEdit/useTagDraft';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {
  getSharedTermId,
  getTagCoverage,
  getTermCoverage,
  listDraftKeywords,
} from '@/services/editing/tagDraft';
import {isInputEnabled, SINGLE_LINE_FIELDS} from '@/services/editing/textInput';

type Props = {form: TagDraftState};

export default function BulkTagFields({form}: Props) {
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const {draft} = form;
  const inputFields = SINGLE_LINE_FIELDS.filter(field =>
    isInputEnabled(field, enabledFields),
  );
  const termSelection = {
    isSelected: (termId: string) => getTermCoverage(draft, termId),
    onToggle: form.toggleTerm,
  };

  return (
    <>
      <AppText variant="note" tone="soft">
        Only what you change here is changed. A dash marks a tag that only some
        of them have.
      </AppText>
      <FilingChips
        type={getSharedTermId(draft, 'type')}
        category={getSharedTermId(draft, 'category')}
        {...termSelection}
      />
      {inputFields.length > 0 && (
        <Card>
          {inputFields.map(field => (
            <InputRow
              key={field}
              field={field}
              {...form.getInputProps(field)}
            />
          ))}
        </Card>
      )}
      <TagFacetChips facet="material" {...termSelection} />
      <TagFacetChips facet="concept" {...termSelection} />
      {isFieldEnabled('keywords') && (
        <View className="gap-1">
          <TermChips
            label={FIELD_LABELS.keywords}
            terms={listDraftKeywords(draft).map(value => ({
              id: value,
              label: value,
            }))}
            isSelected={value =>
              getTagCoverage(draft, {facet: 'keyword', value})
            }
            onToggle={value => form.toggleKeyword({facet: 'keyword', value})}
          />
          <KeywordField {...form.keywordFieldProps} />
        </View>
      )}
    </>
  );
}
