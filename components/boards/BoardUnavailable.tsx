import {router} from 'expo-router';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';

type Props = {isLoading: boolean};

export default function BoardUnavailable({isLoading}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader title="Board" titleVariant="title" />
      {!isLoading && (
        <EmptyState
          icon="albums-outline"
          title="This Board is gone"
          message="It was deleted here or on another device. Its photos are still in your archive."
        >
          <Button
            label="Show Boards"
            onPress={() => router.dismissTo('/boards')}
          />
        </EmptyState>
      )}
    </SafeView>
  );
}
