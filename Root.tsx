/** The providers round the router, shared by the phone and dev entries. */

import './global.css';

import {ExpoRoot} from 'expo-router';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import AppProviders from '@/components/shell/AppProviders';
import AppTheme from '@/components/shell/AppTheme';
import ErrorScreen from '@/components/shell/ErrorScreen';
import UpgradeScreen from '@/components/shell/UpgradeScreen';
import {useStartup} from '@/hooks/useStartup';
import {routeContext} from '@/routeContext';
import type {ServicesLoader} from '@/services/services';

void preventAutoHideAsync();

type Props = {loadServices: ServicesLoader};

export default function Root({loadServices}: Props) {
  const startup = useStartup(loadServices);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppTheme>
          {startup.status === 'loading' && startup.progress && (
            <UpgradeScreen progress={startup.progress} />
          )}
          {startup.status === 'failed' && (
            <ErrorScreen
              title="Your archive could not be opened"
              error={startup.error}
              onRetry={startup.retry}
            />
          )}
          {startup.status === 'ready' && (
            <AppProviders services={startup.services}>
              <ExpoRoot context={routeContext} />
            </AppProviders>
          )}
        </AppTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
