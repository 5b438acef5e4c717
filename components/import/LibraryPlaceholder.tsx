import type {QueryStatus} from '@tanstack/react-query';
import {ActivityIndicator} from 'react-native';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {usePalette} from '@/hooks/usePalette';

import LimitedAccessNote from './LimitedAccessNote';

type Props = {status: QueryStatus; onRetry: () => void};

/** The loading, failed and empty states of the photo library. */
export default function LibraryPlaceholder({status, onRetry}: Props) {
  const palette = usePalette();
  if (status === 'pending') {
    return (
      <ActivityIndicator
        aria-label="Loading your photo library"
        color={palette.soft}
        className="flex-1"
      />
    );
  }
  return (
    <EmptyState
      icon={status === 'error' ? 'alert-circle-outline' : 'images-outline'}
      title={
        status === 'error' ? 'Your library did not open' : 'No photos here'
      }
      message="Try again, or go back and import from Files."
    >
      <Button label="Retry" variant="secondary" onPress={onRetry} />
      <LimitedAccessNote />
    </EmptyState>
  );
}
