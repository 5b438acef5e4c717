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
import type {KeyValueStore} from '@/services/capabilities/storage';
import type {Services, ServicesLoader} from '@/services/services';
import {useAppearanceStore} from '@/store/appearanceStore';
import {useCameraStore} from '@/store/cameraStore';
import {useGridStore} from '@/store/gridStore';
import {setPreferenceStorage} from '@/store/persistence';
import {useSharingStore} from '@/store/sharingStore';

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
  | {status: 'ready'; services: Services}
  | {status: 'failed'; error: unknown; retry: () => void};

const PERSISTED_STORES = [
  useAppearanceStore,
  useCameraStore,
  useGridStore,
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
  onProgress: (progress: OpenProgress) => void,
): Promise<Services> {
  const fontsLoaded = loadFonts(FONTS);
  // The error screen needs the fonts too.
  const services = await loadServices(onProgress).finally(() => fontsLoaded);
  await loadPreferences(services.device.preferences);
  return services;
}

/** Loads fonts, the archive and preferences behind the splash screen. */
export function useStartup(loadServices: ServicesLoader): Startup {
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const isLoading = startup.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
      return;
    }
    const retry = () => setStartup({status: 'loading'});
    function showProgress(progress: OpenProgress) {
      if (progress.total < MIN_COUNT_FOR_PROGRESS) return;
      setStartup({status: 'loading', progress});
      hideSplashScreen();
    }
    prepareApp(loadServices, showProgress).then(
      services => setStartup({status: 'ready', services}),
      (error: unknown) => setStartup({status: 'failed', error, retry}),
    );
  }, [isLoading, loadServices]);

  return startup;
}
