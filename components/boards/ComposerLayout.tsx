import {useState, type ReactNode} from 'react';
import {Keyboard, Pressable, useWindowDimensions, View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import SafeView from '@/components/common/SafeView';
import {getToggleProps} from '@/components/common/toggleProps';
import {useBackButton} from '@/hooks/useBackButton';

const MIN_TWO_PANE_WIDTH = 700;
const PANES = ['Edit', 'Preview'] as const;

type Pane = (typeof PANES)[number];
type Props = {header: ReactNode; editor: ReactNode; preview: ReactNode};
type ToggleProps = {activePane: Pane; onChange: (pane: Pane) => void};

function PaneToggle({activePane, onChange}: ToggleProps) {
  return (
    <BarTextScope>
      <View className="mx-5 mb-1 mt-2 flex-row rounded-full bg-stone">
        {PANES.map(pane => (
          <Pressable
            key={pane}
            role="button"
            {...getToggleProps(pane === activePane)}
            onPress={() => onChange(pane)}
            className={`min-h-11 flex-1 items-center justify-center rounded-full border-[3px] border-stone active:opacity-60 ${pane === activePane ? 'bg-sheet' : 'bg-stone'}`}
          >
            <AppText
              variant="control"
              tone={pane === activePane ? 'ink' : 'soft'}
            >
              {pane}
            </AppText>
          </Pressable>
        ))}
      </View>
    </BarTextScope>
  );
}

/** Two panes in a wide window. Otherwise the preview covers the editor on request. */
export default function ComposerLayout({header, editor, preview}: Props) {
  const hasTwoPanes = useWindowDimensions().width >= MIN_TWO_PANE_WIDTH;
  const [activePane, setActivePane] = useState<Pane>('Edit');
  const isEditorCovered = !hasTwoPanes && activePane === 'Preview';
  useBackButton(() => setActivePane('Edit'), isEditorCovered);

  function showPane(pane: Pane) {
    Keyboard.dismiss();
    setActivePane(pane);
  }

  return (
    <SafeView edges={['left', 'right']} className="flex-1 flex-row bg-paper">
      <SafeView
        edges={['top']}
        className={hasTwoPanes ? 'w-2/5 min-w-[340px]' : 'flex-1'}
      >
        {header}
        {!hasTwoPanes && (
          <PaneToggle activePane={activePane} onChange={showPane} />
        )}
        <View className="flex-1">
          {/* Stays mounted, so that it keeps its scroll position and selection. */}
          <View className={isEditorCovered ? 'hidden' : 'flex-1'}>
            {editor}
          </View>
          {isEditorCovered && (
            <SafeView edges={['bottom']} className="mt-3 flex-1 bg-stone">
              <View className="flex-1 p-5">{preview}</View>
            </SafeView>
          )}
        </View>
      </SafeView>
      {hasTwoPanes && (
        <SafeView edges={['top', 'bottom']} className="flex-1 bg-stone">
          <View className="flex-1 p-8">{preview}</View>
        </SafeView>
      )}
    </SafeView>
  );
}
