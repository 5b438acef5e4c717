export default function SyncReminder() {
  return null;
}
