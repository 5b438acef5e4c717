export default function ExportEverythingRow() {
  return null;
}
