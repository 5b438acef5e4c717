import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import {isDiskFullError, NOT_ENOUGH_SPACE_ADVICE} from '@/utils/errors';

type Props = {
  /** Set when an attempt to recover has failed. */
  error?: unknown;
  onRecover: () => void;
  onRetry: () => void;
};

export default function RecoveryScreen({error, onRecover, onRetry}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <EmptyState
        icon="medkit-outline"
        title="Your archive needs repair"
        message="The file that holds your tags is damaged. Spolia keeps it, and rebuilds your archive from its latest daily copy, your sync folder and your originals."
      >
        {error !== undefined && (
          <AppText role="alert" tone="accent" className="text-center">
            The recovery did not finish.{' '}
            {isDiskFullError(error)
              ? NOT_ENOUGH_SPACE_ADVICE
              : 'Please try again.'}
          </AppText>
        )}
        <Button label="Recover" onPress={onRecover} />
        <Button label="Retry" variant="secondary" onPress={onRetry} />
      </EmptyState>
    </SafeView>
  );
}
