import {setHorizon, setPerspective} from '@/services/pictures/edits';
import {MAX_ROLL} from '@/services/pictures/keystone';
import type {SourceGeometry} from '@/services/pictures/readImageSize';
import type {Edits} from '@/services/records/records';

import StepSlider from './StepSlider';

const MAX_PERCENT = 100;

type Props = {
  source: SourceGeometry;
  edits: Edits;
  onChange: (edits: Edits) => void;
  onSlidingChange: (isSliding: boolean) => void;
};

export default function StraightenSliders({
  source,
  edits,
  onChange,
  onSlidingChange,
}: Props) {
  return (
    <>
      <StepSlider
        label="Straighten verticals"
        decreaseLabel="Straighten less"
        increaseLabel="Straighten more"
        limit={MAX_PERCENT}
        fractionDigits={0}
        buttonStep={5}
        value={edits.perspective * MAX_PERCENT}
        onChange={percent =>
          onChange(setPerspective(source, edits, percent / MAX_PERCENT))
        }
        onSlidingChange={onSlidingChange}
      />
      <StepSlider
        label="Horizon"
        decreaseLabel="Turn left"
        increaseLabel="Turn right"
        limit={MAX_ROLL}
        fractionDigits={1}
        buttonStep={0.2}
        unit="°"
        value={edits.horizon}
        onChange={degrees => onChange(setHorizon(source, edits, degrees))}
        onSlidingChange={onSlidingChange}
      />
    </>
  );
}
