import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import SafeView from '@/components/common/SafeView';
import {
  joinCaptionGroup,
  type CaptionPart,
} from '@/services/boards/text/captionParts';

const LINES = [
  {group: 'heading', variant: 'heading'},
  {group: 'details', variant: 'body'},
  {group: 'credits', variant: 'note'},
] as const;

type Props = {position: string; parts: CaptionPart[]};

export default function PresentationCaption({position, parts}: Props) {
  const lines = LINES.map(line => ({
    ...line,
    text: joinCaptionGroup(parts, line.group),
  })).filter(line => line.text !== '');

  return (
    <SafeView
      edges={['left', 'right', 'bottom']}
      className="pointer-events-none absolute inset-x-0 bottom-0 bg-black/70"
    >
      <BarTextScope>
        <View aria-live="polite" className="gap-1 px-5 pb-[72px] pt-3">
          <AppText variant="mono" tone="white">
            {position}
          </AppText>
          {lines.map(({group, variant, text}) => (
            <AppText key={group} variant={variant} tone="white">
              {text}
            </AppText>
          ))}
        </View>
      </BarTextScope>
    </SafeView>
  );
}
