export default function CameraControls() {
  return null;
}
