import type {IncomingSharesModule} from '@/modules/incoming-shares';
import type {ShareListener} from '@/services/capabilities/imports';
import type {Unsubscribe} from '@/services/capabilities/system';

export function subscribeToAndroidShares(
  shares: IncomingSharesModule,
  {onShare, onError}: ShareListener,
): Unsubscribe {
  async function deliverShares() {
    for (const {files, text} of await shares.takeShares()) {
      const sharedFiles = files.map(({uri, name, size}) => ({
        uri,
        name: name ?? 'Shared picture',
        size: size ?? undefined,
        isTemporary: false,
      }));
      onShare(sharedFiles, text);
    }
  }

  const requestShares = () => void deliverShares().catch(onError);
  const subscription = shares.addListener('onShare', requestShares);
  requestShares();
  return () => subscription.remove();
}
