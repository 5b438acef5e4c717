import Ionicons from '@expo/vector-icons/Ionicons';
import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Inter_600SemiBold} from '@expo-google-fonts/inter/600SemiBold';
import {Inter_800ExtraBold} from '@expo-google-fonts/inter/800ExtraBold';
import {SpaceMono_400Regular} from '@expo-google-fonts/space-mono/400Regular';
import {loadAsync as loadFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect, useState} from 'react';

import type {Services, ServicesLoader} from '@/services/services';
import {persistStores} from '@/store/persistence';

import {showError} from './feedback';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  SpaceMono_400Regular,
  ...Ionicons.font,
};

type Startup =
  | {status: 'loading'}
  | {status: 'ready'; services: Services}
  | {status: 'failed'; error: unknown; retry: () => void};

async function prepareApp(loadServices: ServicesLoader): Promise<Services> {
  const fontsLoaded = loadFonts(FONTS);
  // The error screen needs the fonts too.
  const services = await loadServices().finally(() => fontsLoaded);
  await persistStores(services.device.preferences, error =>
    showError('That setting was not saved', error),
  );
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
    prepareApp(loadServices).then(
      services => setStartup({status: 'ready', services}),
      (error: unknown) => setStartup({status: 'failed', error, retry}),
    );
  }, [isLoading, loadServices]);

  return startup;
}
