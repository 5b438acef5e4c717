import {chooseFiles} from '@/dev/standIns/imports/chooseFiles';
import {shareFilesIn} from '@/dev/standIns/imports/shares';

import {useDevPanelStore} from './devPanelStore';

async function shareChosenFiles() {
  const files = await chooseFiles();
  if (files.length === 0) return;
  useDevPanelStore.setState({isOpen: false});
  shareFilesIn(files);
}

export default function ShareControls() {
  return (
    <fieldset>
      <legend>Another app</legend>
      <button onClick={() => void shareChosenFiles()}>Share files in</button>
    </fieldset>
  );
}
