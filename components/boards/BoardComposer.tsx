import {View} from 'react-native';

import Button from '@/components/common/Button';
import ProgressDialog from '@/components/common/ProgressDialog';
import ScreenHeader from '@/components/common/ScreenHeader';
import {useBoardLayout} from '@/hooks/boards/useBoardContent';
import {useBoardExport} from '@/hooks/boards/useBoardExport';
import type {BoardContent} from '@/services/boards/boardContent';

import BoardPreview from './BoardPreview';
import ComposerLayout from './ComposerLayout';
import EditorPane from './EditorPane';
import FeedCaptureView from './FeedCaptureView';

type Props = {content: BoardContent};

export default function BoardComposer({content}: Props) {
  const {layout, notices} = useBoardLayout(content);
  const {progress, captureRequest, startExport, cancelExport} = useBoardExport(
    content.id,
  );

  return (
    <View className="flex-1">
      {captureRequest && <FeedCaptureView {...captureRequest} />}
      <ComposerLayout
        header={
          <ScreenHeader title="Board" titleVariant="title">
            <Button
              label="Export"
              icon="share-outline"
              disabled={content.items.length === 0}
              onPress={startExport}
            />
          </ScreenHeader>
        }
        editor={<EditorPane content={content} notices={notices} />}
        preview={<BoardPreview layout={layout} />}
      />
      {progress && (
        <ProgressDialog
          title={`Exporting ${layout.format.label}`}
          progress={progress}
          onCancel={cancelExport}
        />
      )}
    </View>
  );
}
