import pLimit from 'p-limit';
import {useEffect, useMemo, useState} from 'react';

import {useServices} from '@/hooks/useServices';
import type {ImageFile} from '@/services/capabilities/media';
import {renderWithSkia} from '@/services/pictures/renderAdjustments';
import type {Edits} from '@/services/records/records';
import {logError} from '@/utils/errors';

const enqueuePreview = pLimit(1);

/** Empty until the first attempt has ended. */
type PreviewState = {preview?: ImageFile; error?: unknown};

/** `source` drawn as saving would draw it, but without the crop. */
export function useRenderedPreview(
  source: ImageFile,
  look: string | null,
  {rotation, horizon, perspective, focalLength, perspectiveRotation}: Edits,
) {
  const services = useServices();
  const [{preview, error}, setState] = useState<PreviewState>({});
  const [retryCount, setRetryCount] = useState(0);
  const edits = useMemo(
    () => ({
      rotation,
      horizon,
      perspective,
      focalLength,
      perspectiveRotation,
      crop: null,
    }),
    [rotation, horizon, perspective, focalLength, perspectiveRotation],
  );

  useEffect(() => {
    let isSuperseded = false;
    enqueuePreview(async () => {
      // A slider outruns Skia, so only the latest waiting value is drawn.
      if (isSuperseded) return;
      setState({
        preview: await renderWithSkia(services, source, {look, edits}),
      });
    }).catch((error: unknown) => {
      logError('Preview was not rendered', error);
      setState({error});
    });
    return () => {
      isSuperseded = true;
    };
  }, [services, source, look, edits, retryCount]);

  useEffect(() => {
    if (!preview) return;
    return () => {
      services.archive.files
        .remove(preview.uri)
        .catch((error: unknown) => logError('Preview was not removed', error));
    };
  }, [services, preview]);

  function retryPreview() {
    setState({});
    setRetryCount(retryCount + 1);
  }

  return {preview, error, retryPreview};
}
