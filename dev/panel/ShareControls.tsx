export default function ShareControls() {
  return null;
}
