import {Stack, type ErrorBoundaryProps} from 'expo-router';

import ImportHost from '@/components/import/ImportHost';
import BackgroundTasks from '@/components/shell/BackgroundTasks';
import ErrorScreen from '@/components/shell/ErrorScreen';
import {usePalette} from '@/hooks/usePalette';

export function ErrorBoundary({error, retry}: ErrorBoundaryProps) {
  return (
    <ErrorScreen
      title="Something went wrong"
      error={error}
      onRetry={() => void retry()}
    />
  );
}

export default function AppLayout() {
  const palette = usePalette();

  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          // From iOS 26 the back swipe would start anywhere, and take over
          // drag-selecting and paging.
          fullScreenGestureEnabled: false,
          contentStyle: {backgroundColor: palette.paper},
        }}
      />
      <ImportHost />
      <BackgroundTasks />
    </>
  );
}
