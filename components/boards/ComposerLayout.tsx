import {useState, type ReactNode} from 'react';
import {Keyboard, useWindowDimensions, View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Pressable from '@/components/common/Pressable';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import {getToggleProps} from '@/components/common/toggleProps';
import {useBackButton} from '@/hooks/useBackButton';

const MIN_TWO_PANE_WIDTH = 700;
const PANES = ['Edit', 'Preview'] as const;

type Pane = (typeof PANES)[number];
type Props = {
  /** `isCompact` where they share the header with the title. */
  renderActions: (isCompact: boolean) => ReactNode;
  editor: ReactNode;
  /** Takes the place of the header and the editor. */
  plateEditor?: ReactNode;
  preview: ReactNode;
};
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
export default function ComposerLayout({
  renderActions,
  editor,
  plateEditor,
  preview,
}: Props) {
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
        {plateEditor}
        {/* Stays mounted, so that the editor keeps its scroll position. */}
        <View className={plateEditor ? 'hidden' : 'flex-1'}>
          <ScreenHeader title="Board" titleVariant="title">
            {!hasTwoPanes && renderActions(true)}
          </ScreenHeader>
          {!hasTwoPanes && (
            <PaneToggle activePane={activePane} onChange={showPane} />
          )}
          <View className={isEditorCovered ? 'hidden' : 'flex-1'}>
            {editor}
          </View>
          {isEditorCovered && (
            <SafeView edges={['bottom']} className="mt-3 flex-1 bg-stone">
              {preview}
            </SafeView>
          )}
        </View>
      </SafeView>
      {hasTwoPanes && (
        <SafeView edges={['top', 'bottom']} className="flex-1 bg-stone">
          <BarTextScope>
            <View className="flex-row justify-end gap-2 px-5 py-2">
              {renderActions(false)}
            </View>
          </BarTextScope>
          {preview}
        </SafeView>
      )}
    </SafeView>
  );
}
