export default function ImportHost() {
  return null;
}
