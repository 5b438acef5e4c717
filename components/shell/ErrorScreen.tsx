import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import {
  isDiskFullError,
  NOT_ENOUGH_SPACE_ADVICE,
  UserFacingError,
} from '@/utils/errors';

type Props = {title: string; error: unknown; onRetry: () => void};

function getAdvice(error: unknown): string {
  if (isDiskFullError(error)) return NOT_ENOUGH_SPACE_ADVICE;
  if (error instanceof UserFacingError) return error.message;
  return 'Nothing has been changed or removed. Try again, or restart this device.';
}

/** A failed query reports its SQL, and only its cause says what went wrong. */
function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause
    ? getRootCause(error.cause)
    : error;
}

export default function ErrorScreen({title, error, onRetry}: Props) {
  return (
    <SafeView className="flex-1 bg-paper">
      <EmptyState
        icon="alert-circle-outline"
        title={title}
        message={getAdvice(error)}
      >
        <Button label="Retry" onPress={onRetry} />
        {!(error instanceof UserFacingError) && (
          <AppText
            selectable
            variant="mono"
            tone="soft"
            numberOfLines={4}
            className="text-center"
          >
            {String(getRootCause(error))}
          </AppText>
        )}
      </EmptyState>
    </SafeView>
  );
}
