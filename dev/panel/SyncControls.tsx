export default function SyncControls() {
  return null;
}
