import {router} from 'expo-router';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';

type Props = {isMissing: boolean};

/** Item detail while its item is loading, or when there is no such item. */
export default function ItemPlaceholder({isMissing}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader />
      {isMissing && (
        <EmptyState
          icon="image-outline"
          title="This reference is not here"
          message="It may have been deleted, on this device or another."
        >
          <Button
            label="Recently deleted"
            variant="secondary"
            onPress={() => router.replace('/settings/recently-deleted')}
          />
        </EmptyState>
      )}
    </SafeView>
  );
}
