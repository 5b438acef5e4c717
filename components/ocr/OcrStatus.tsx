import {ActivityIndicator, View} from 'react-native';

import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import RowText from '@/components/common/RowText';
import type {useReadText} from '@/hooks/ocr/useReadText';
import {usePalette} from '@/hooks/usePalette';
import {describeError} from '@/utils/errors';

type Props = ReturnType<typeof useReadText>;

/** Stands in for suggestions while reading, after a failure, or with no text. */
export default function OcrStatus({suggestions, error, retry}: Props) {
  const palette = usePalette();
  return (
    <View
      aria-live="polite"
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      {error && (
        <>
          <RowText
            label="The text could not be read"
            description={describeError(error)}
          />
          <Button
            label="Retry"
            variant="link"
            onPress={retry}
            className="-mr-2"
          />
        </>
      )}
      {suggestions && (
        <>
          <Icon name="scan-outline" tone="soft" />
          <RowText
            label="No text found"
            description="Try a closer photo, square to the page and in even light."
          />
        </>
      )}
      {!error && !suggestions && (
        <>
          <ActivityIndicator aria-hidden color={palette.accent} />
          <RowText label="Reading text…" />
        </>
      )}
    </View>
  );
}
