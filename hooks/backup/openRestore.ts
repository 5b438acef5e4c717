import {router} from 'expo-router';

import {useRestoreStore, type BackupSource} from '@/store/restoreStore';

/** Opens Restore my archive, which starts on `source`. */
export function openRestore(source: BackupSource): void {
  useRestoreStore.setState({pendingSource: source});
  router.navigate('/restore');
}
