import {
  useCameraControls,
  useTiltControls,
} from '@/dev/controls/cameraControls';

const TILT_INPUTS = [
  {axis: 'roll', label: 'Roll (degrees)', limit: 180},
  {axis: 'pitch', label: 'Pitch (degrees)', limit: 90},
] as const;

function setSceneFile(file: File | undefined) {
  const sceneUrl = file ? URL.createObjectURL(file) : null;
  useCameraControls.setState({sceneUrl});
}

export default function CameraControls() {
  const tilt = useTiltControls();
  const {sceneUrl, hapticTickCount} = useCameraControls();

  return (
    <fieldset>
      <legend>Camera</legend>
      <label>
        Camera scene
        <input
          key={sceneUrl}
          type="file"
          accept="image/jpeg,image/png,image/webp,image/avif"
          onChange={event => setSceneFile(event.target.files?.[0])}
        />
      </label>
      {sceneUrl !== null && (
        <button onClick={() => setSceneFile(undefined)}>
          Remove the chosen picture
        </button>
      )}
      {TILT_INPUTS.map(({axis, label, limit}) => (
        <label key={axis}>
          {label}
          <input
            type="number"
            min={-limit}
            max={limit}
            step={0.1}
            defaultValue={tilt[axis]}
            onChange={event =>
              useTiltControls.setState({[axis]: Number(event.target.value)})
            }
          />
        </label>
      ))}
      <p>Haptic ticks: {hapticTickCount}</p>
    </fieldset>
  );
}
