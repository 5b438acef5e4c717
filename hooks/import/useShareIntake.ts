import {useEffect} from 'react';

import {runAction, showError} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';

import {receiveShare} from './receiveShare';

const ERROR_TITLE = 'That share was not saved';

export function useShareIntake(): void {
  const services = useServices();
  useEffect(
    () =>
      services.device.subscribeToShares({
        onShare: (files, text) =>
          runAction(ERROR_TITLE, () => receiveShare(services, files, text)),
        onError: error => showError(ERROR_TITLE, error),
      }),
    [services],
  );
}
