export default function RestoreFromSyncRow() {
  return null;
}
