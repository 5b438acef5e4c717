import {useState} from 'react';
import {View} from 'react-native';

import ProgressDialog from '@/components/common/ProgressDialog';
import {
  useBoardLayout,
  useDrawingAnalysis,
} from '@/hooks/boards/useBoardContent';
import {useBoardExport} from '@/hooks/boards/useBoardExport';
import type {BoardContent} from '@/services/boards/boardContent';

import BoardPreview from './BoardPreview';
import ComposerActions from './ComposerActions';
import ComposerLayout from './ComposerLayout';
import EditorPane from './EditorPane';
import FeedCaptureView from './FeedCaptureView';
import PlateEditor from './PlateEditor';

type Props = {content: BoardContent};

export default function BoardComposer({content}: Props) {
  useDrawingAnalysis(content);
  const layout = useBoardLayout(content);
  const exporter = useBoardExport(content);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = content.items.find(item => item.id === selectedId);
  const {captureRequest, progress} = exporter;

  return (
    <View className="flex-1">
      {captureRequest && (
        <FeedCaptureView
          key={captureRequest.image.pictureUris[0]}
          {...captureRequest}
        />
      )}
      <ComposerLayout
        renderActions={isCompact => (
          <ComposerActions
            boardId={content.id}
            isCompact={isCompact}
            disabled={content.items.length === 0}
            onExport={exporter.startExport}
          />
        )}
        editor={
          <EditorPane
            content={content}
            layout={layout}
            captureFeedImage={exporter.captureFeedImage}
            onSelect={setSelectedId}
          />
        }
        plateEditor={
          selectedItem && (
            <PlateEditor
              key={selectedItem.id}
              content={content}
              layout={layout}
              item={selectedItem}
              onClose={() => setSelectedId(null)}
            />
          )
        }
        preview={
          <BoardPreview
            layout={layout}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        }
      />
      {progress && (
        <ProgressDialog
          title={`Exporting ${layout.format.label}`}
          progress={progress}
          onCancel={exporter.cancelExport}
        />
      )}
    </View>
  );
}
