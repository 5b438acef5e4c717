import {requestDamage} from '@/dev/damage';
import {requestReset} from '@/dev/reset';
import {formatNumber} from '@/utils/format';

const SAMPLE_SIZES = [60, 500, 50_000];

export default function ArchiveControls() {
  return (
    <fieldset>
      <legend>Archive</legend>
      <button onClick={() => requestReset('/')}>Reset</button>
      <button onClick={requestDamage}>Damage the database</button>
      {SAMPLE_SIZES.map(size => (
        <button key={size} onClick={() => requestReset(`/?sample=${size}`)}>
          Replace with {formatNumber(size)} samples
        </button>
      ))}
    </fieldset>
  );
}
