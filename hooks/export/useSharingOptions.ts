import {keepsLocation} from '@/services/export/exportPolicy';
import {useSharingStore} from '@/store/sharingStore';

import {useEnabledFields} from '../useEnabledFields';

const LOCATION_KEPT_NOTICE =
  'Coordinates and place names are included, because “Keep location when sharing” is on in Settings.';
const LOCATION_REMOVED_NOTICE =
  'Coordinates and place names are left out. Spolia asks about anything that may be an address.';

export function useSharingOptions() {
  const shareLocation = useSharingStore(state => state.shareLocation);
  const {enabledFields} = useEnabledFields();
  const includesLocation = keepsLocation({shareLocation, enabledFields});
  const notice = includesLocation
    ? LOCATION_KEPT_NOTICE
    : LOCATION_REMOVED_NOTICE;
  return {shareLocation, includesLocation, notice};
}
