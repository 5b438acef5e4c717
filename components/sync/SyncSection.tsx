export default function SyncSection() {
  return null;
}
