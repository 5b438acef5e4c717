import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';

type Props = {title: string};

export default function MissingCollection({title}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader />
      <EmptyState
        icon="help-circle-outline"
        title={title}
        message="Go back to browse your archive."
      />
    </SafeView>
  );
}
