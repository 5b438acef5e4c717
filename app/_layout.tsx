import {Stack, type ErrorBoundaryProps} from 'expo-router';

import ImportHost from '@/components/import/ImportHost';
import ErrorScreen from '@/components/shell/ErrorScreen';
import {useBackgroundTasks} from '@/hooks/useBackgroundTasks';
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
  useBackgroundTasks();

  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: {backgroundColor: palette.paper},
        }}
      />
      <ImportHost />
    </>
  );
}
