import {useSyncControls} from '@/dev/controls/syncControls';
import {SYNC_MODES} from '@/dev/standIns/sync/syncModes';

import SelectControl from './SelectControl';

const PLATFORMS = ['Android', 'iOS'] as const;
const NETWORK_TYPES = ['wifi', 'mobile'] as const;

export default function SyncControls() {
  const controls = useSyncControls();

  return (
    <fieldset>
      <legend>Sync</legend>
      <label>
        Sync folder
        <input
          value={controls.directoryName}
          size={12}
          onChange={event =>
            useSyncControls.setState({directoryName: event.target.value})
          }
        />
      </label>
      <SelectControl
        label="Sync choices"
        value={controls.platform}
        options={PLATFORMS}
        onChange={platform => useSyncControls.setState({platform})}
      />
      <SelectControl
        label="Sync mode"
        value={controls.mode}
        options={SYNC_MODES}
        onChange={mode => useSyncControls.setState({mode})}
      />
      <SelectControl
        label="Network"
        value={controls.networkType}
        options={NETWORK_TYPES}
        onChange={networkType => useSyncControls.setState({networkType})}
      />
    </fieldset>
  );
}
