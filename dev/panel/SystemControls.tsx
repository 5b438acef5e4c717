import capitalize from 'lodash/capitalize';
import lowerCase from 'lodash/lowerCase';

import {
  useLibraryControls,
  usePermissionControls,
  usePositionControls,
  useStorageControls,
} from '@/dev/controls/systemControls';
import {TOWNS} from '@/dev/sample/towns';

import SelectControl from './SelectControl';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];
const LIBRARY_ACCESS_LEVELS = ['all', 'limited'] as const;
const PHOTO_PICKERS = ['iOS', 'Android'] as const;
const POSITIONS = [...TOWNS.map(town => town.name), 'No fix'];
const FREE_MEGABYTES = [64_000, 200, 55, 0];

export default function SystemControls() {
  const permissions = usePermissionControls();
  const library = useLibraryControls();
  const position = usePositionControls();
  const storage = useStorageControls();

  return (
    <fieldset>
      <legend>System</legend>
      {Object.entries(permissions).map(([name, status]) => (
        <SelectControl
          key={name}
          label={`${capitalize(lowerCase(name))} permission`}
          value={status}
          options={PERMISSION_STATUSES}
          onChange={value => usePermissionControls.setState({[name]: value})}
        />
      ))}
      <SelectControl
        label="Library access"
        value={library.access}
        options={LIBRARY_ACCESS_LEVELS}
        onChange={access => useLibraryControls.setState({access})}
      />
      <SelectControl
        label="Photo picker"
        value={library.picker}
        options={PHOTO_PICKERS}
        onChange={picker => useLibraryControls.setState({picker})}
      />
      <SelectControl
        label="Position"
        value={position.townName}
        options={POSITIONS}
        onChange={townName => usePositionControls.setState({townName})}
      />
      <SelectControl
        label="Free space (MB)"
        value={storage.freeMegabytes}
        options={FREE_MEGABYTES}
        onChange={freeMegabytes => useStorageControls.setState({freeMegabytes})}
      />
    </fieldset>
  );
}
