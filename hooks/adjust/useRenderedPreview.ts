import pLimit from 'p-limit';
import {useEffect, useState} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {ImageFile} from '@/services/capabilities/media';
import {renderWithSkia} from '@/services/pictures/renderAdjustments';
import type {Edits} from '@/services/records/records';
import {logError} from '@/utils/errors';

const enqueuePreview = pLimit(1);

/** `source` drawn as saving would draw it, but without the crop. */
export function useRenderedPreview(
  source: ImageFile,
  look: string | null,
  {rotation, perspective}: Edits,
): ImageFile | null {
  const services = useServices();
  const [preview, setPreview] = useState<ImageFile | null>(null);

  useEffect(() => {
    let isSuperseded = false;
    const edits = {rotation, horizon: 0, perspective, crop: null};
    runAction('The preview could not be drawn', () =>
      enqueuePreview(async () => {
        // A slider outruns Skia, so only the latest waiting value is drawn.
        if (isSuperseded) return;
        setPreview(await renderWithSkia(services, source, {look, edits}));
      }),
    );
    return () => {
      isSuperseded = true;
    };
  }, [services, source, look, rotation, perspective]);

  useEffect(() => {
    if (!preview) return;
    return () => {
      services.archive.files
        .remove(preview.uri)
        .catch((error: unknown) => logError('Preview was not removed', error));
    };
  }, [services, preview]);

  return preview;
}
