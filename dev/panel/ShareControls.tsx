import {useState} from 'react';

import {chooseFiles} from '@/dev/standIns/imports/chooseFiles';
import {shareFilesIn} from '@/dev/standIns/imports/shares';

import {useDevPanelStore} from './devPanelStore';

async function shareChosenFiles(text: string) {
  const files = await chooseFiles();
  if (files.length === 0) return;
  useDevPanelStore.setState({isOpen: false});
  shareFilesIn(files, text);
}

export default function ShareControls() {
  const [text, setText] = useState('');

  return (
    <fieldset>
      <legend>Another app</legend>
      <label>
        Shared text
        <input
          value={text}
          size={12}
          onChange={event => setText(event.target.value)}
        />
      </label>
      <button onClick={() => void shareChosenFiles(text)}>
        Share files in
      </button>
    </fieldset>
  );
}
