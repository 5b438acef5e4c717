/** The providers round the router, shared by the phone and dev entries. */

import './global.css';

import {ExpoRoot} from 'expo-router';
import {preventAutoHideAsync} from 'expo-splash-screen';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import RecoveredScreen from '@/components/backup/RecoveredScreen';
import RecoveringScreen from '@/components/backup/RecoveringScreen';
import RecoveryScreen from '@/components/backup/RecoveryScreen';
import RetrashedDialog from '@/components/backup/RetrashedDialog';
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
  const {startup, retryStartup, startRecovery, openApp} =
    useStartup(loadServices);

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
              onRetry={retryStartup}
            />
          )}
          {startup.status === 'recovering' && (
            <RecoveringScreen progress={startup.progress} />
          )}
          {startup.status === 'damaged' && (
            <RecoveryScreen
              error={startup.error}
              onRecover={startRecovery}
              onRetry={retryStartup}
            />
          )}
          {startup.status === 'ready' && startup.recovery && (
            <RecoveredScreen
              summary={startup.recovery}
              onContinue={() => openApp(startup.services)}
            />
          )}
          {startup.status === 'ready' && !startup.recovery && (
            <AppProviders services={startup.services}>
              <ExpoRoot context={routeContext} />
              <RetrashedDialog />
            </AppProviders>
          )}
        </AppTheme>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
