import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {
  describeError,
  isDiskFullError,
  NOT_ENOUGH_SPACE_ADVICE,
} from '@/utils/errors';

type Props = {error: unknown; onRetry: () => void};

export default function PreviewError({error, onRetry}: Props) {
  const [title, message] = isDiskFullError(error)
    ? [describeError(error), NOT_ENOUGH_SPACE_ADVICE]
    : ['This photo could not be opened', describeError(error)];
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
