import {PortalHost, PortalProvider} from '@gorhom/portal';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';

import {useRunPropagation} from '@/hooks/capture/useRunPropagation';
import {useArchiveQueryClient} from '@/hooks/useArchiveQueryClient';
import {ServicesContext} from '@/hooks/useServices';
import type {Services} from '@/services/services';
import {useAppearanceStore} from '@/store/appearanceStore';
import {useOverlayStore} from '@/store/overlayStore';

import DoubleTapInterceptor from './DoubleTapInterceptor';
import ToastHost from './ToastHost';

type Props = {services: Services; children: ReactNode};

export default function AppProviders({services, children}: Props) {
  const queryClient = useArchiveQueryClient(services.archive);
  const hasOverlay = useOverlayStore(state => state.overlayIds.length > 0);
  const appearance = useAppearanceStore(state => state.appearance);
  useRunPropagation(services.archive);

  useEffect(() => {
    services.device.setColorScheme(appearance);
  }, [appearance, services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <PortalProvider shouldAddRootHost={false}>
          <View className="flex-1">
            <View
              aria-hidden={hasOverlay}
              collapsable={false}
              className="flex-1"
            >
              {children}
            </View>
            <PortalHost name="root" />
          </View>
          <ToastHost />
        </PortalProvider>
        <DoubleTapInterceptor />
      </QueryClientProvider>
    </ServicesContext>
  );
}
