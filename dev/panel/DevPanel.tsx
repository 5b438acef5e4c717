import './panel.css';

import ArchiveControls from './ArchiveControls';
import CameraControls from './CameraControls';
import {useDevPanelStore} from './devPanelStore';
import ShareControls from './ShareControls';
import SyncControls from './SyncControls';
import SystemControls from './SystemControls';

export default function DevPanel() {
  const isOpen = useDevPanelStore(state => state.isOpen);
  return (
    <>
      <button
        aria-label="Dev panel"
        aria-expanded={isOpen}
        title="Dev panel"
        className="dev-panel-toggle"
        onClick={() => useDevPanelStore.setState({isOpen: !isOpen})}
      />
      {isOpen && (
        <aside className="dev-panel">
          <SystemControls />
          <CameraControls />
          <ShareControls />
          <SyncControls />
          <ArchiveControls />
        </aside>
      )}
    </>
  );
}
