import Ionicons from '@expo/vector-icons/Ionicons';
import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_800ExtraBold} from '@expo-google-fonts/inter/800ExtraBold';
import {SpaceMono_400Regular} from '@expo-google-fonts/space-mono/400Regular';
import {loadAsync as loadFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect, useState} from 'react';

import type {OpenProgress} from '@/services/archive/openArchive';
import type {RecoverySummary} from '@/services/backup/recovery/rebuildArchive';
import type {KeyValueStore} from '@/services/capabilities/storage';
import type {LoadOptions, Services, ServicesLoader} from '@/services/services';
import {useAppearanceStore} from '@/store/appearanceStore';
import {useCameraStore} from '@/store/cameraStore';
import {reportDamage, useDamageStore} from '@/store/damageStore';
import {useGridStore} from '@/store/gridStore';
import {setPreferenceStorage} from '@/store/persistence';
import {useRecentSearchStore} from '@/store/recentSearchStore';
import {useSharingStore} from '@/store/sharingStore';
import type {Progress} from '@/utils/cancellation';
import {logError} from '@/utils/errors';

import {showError} from './feedback';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  SpaceMono_400Regular,
  ...Ionicons.font,
};

// Fewer records are upgraded before the splash screen is noticed.
const MIN_COUNT_FOR_PROGRESS = 1000;

type Startup =
  | {status: 'loading'; progress?: OpenProgress}
  | {status: 'recovering'; progress: Progress}
  | {status: 'ready'; services: Services; recovery?: RecoverySummary}
  | {status: 'failed'; error: unknown}
  | {status: 'damaged'; error?: unknown};

const PERSISTED_STORES = [
  useAppearanceStore,
  useCameraStore,
  useGridStore,
  useRecentSearchStore,
  useSharingStore,
];

async function loadPreferences(preferences: KeyValueStore) {
  setPreferenceStorage({
    getItem: key => preferences.getItem(key),
    setItem: (key, value) =>
      preferences
        .setItem(key, value)
        .catch((error: unknown) =>
          showError('That setting was not saved', error),
        ),
  });
  await Promise.all(
    PERSISTED_STORES.map(async store => store.persist.rehydrate()),
  );
}

async function prepareApp(
  loadServices: ServicesLoader,
  options: LoadOptions,
): Promise<Services> {
  const fontsLoaded = loadFonts(FONTS);
  // The error screen needs the fonts too.
  const services = await loadServices(options).finally(() => fontsLoaded);
  await loadPreferences(services.device.preferences);
  return services;
}

/** Loads fonts, the archive and preferences behind the splash screen. */
export function useStartup(loadServices: ServicesLoader) {
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const isDamaged = useDamageStore(state => state.isDamaged);
  const isRecovering = startup.status === 'recovering';
  const isLoading = startup.status === 'loading' || isRecovering;

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
      return;
    }
    function onProgress(progress: OpenProgress) {
      if (progress.total < MIN_COUNT_FOR_PROGRESS) return;
      setStartup({status: 'loading', progress});
      hideSplashScreen();
    }
    let summary: RecoverySummary | undefined;
    const recovery: LoadOptions['recovery'] = {
      onProgress: progress => setStartup({status: 'recovering', progress}),
      onDone: result => (summary = result),
    };
    const options = isRecovering ? {recovery} : {onProgress};
    prepareApp(loadServices, {...options, onDamage: reportDamage}).then(
      services => setStartup({status: 'ready', services, recovery: summary}),
      (error: unknown) => {
        if (isRecovering) logError('Recovery failed', error);
        setStartup({status: isRecovering ? 'damaged' : 'failed', error});
      },
    );
  }, [isLoading, isRecovering, loadServices]);

  function restartWith(next: Startup) {
    useDamageStore.setState({isDamaged: false});
    setStartup(next);
  }

  const shown: Startup =
    isDamaged && !isLoading ? {status: 'damaged'} : startup;
  return {
    startup: shown,
    retryStartup: () => restartWith({status: 'loading'}),
    startRecovery: () =>
      restartWith({status: 'recovering', progress: {completed: 0, total: 0}}),
    openApp: (services: Services) => setStartup({status: 'ready', services}),
  };
}
