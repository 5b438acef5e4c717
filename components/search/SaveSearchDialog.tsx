import upperFirst from 'lodash/upperFirst';

import NameDialog from '@/components/common/NameDialog';
import {useScopedQuery} from '@/hooks/browse/useActiveQuery';
import {showToast} from '@/hooks/feedback';
import {useChoices} from '@/hooks/search/useChoices';
import {useServices} from '@/hooks/useServices';
import {
  createSavedSearch,
  MAX_SEARCH_NAME_LENGTH,
} from '@/services/archive/savedSearches';
import {toSavedClauses} from '@/services/search/itemQuery';

type Props = {onClose: () => void};

export default function SaveSearchDialog({onClose}: Props) {
  const {archive} = useServices();
  const query = useScopedQuery();
  const labels = [query.text, ...useChoices().choices.map(({label}) => label)];
  const summary = upperFirst(labels.filter(Boolean).join(', '));

  async function saveSearch(name: string) {
    await createSavedSearch(archive, name, toSavedClauses(query) ?? []);
    onClose();
    showToast('Search saved in Reference');
  }

  return (
    <NameDialog
      title="Save search"
      message="It stays up to date as your archive grows."
      submitLabel="Save"
      errorTitle="The search was not saved"
      initialName={[...summary].slice(0, MAX_SEARCH_NAME_LENGTH).join('')}
      onSubmit={saveSearch}
      onClose={onClose}
    />
  );
}
