/** Maps file URIs to handles in the origin private file system. */

export const ROOT_URI = `${location.origin}/__files`;

function parseSegments(uri: string): string[] {
  if (!uri.startsWith(`${ROOT_URI}/`)) {
    throw new Error(`uri ${uri} is outside ${ROOT_URI}`);
  }
  return uri
    .slice(ROOT_URI.length + 1)
    .split('/')
    .map(decodeURIComponent);
}

async function openSegments(segments: string[], create = false) {
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment, {create});
  }
  return directory;
}

export function openDirectory(uri: string, create = false) {
  return openSegments(parseSegments(uri), create);
}

export async function openParent(uri: string) {
  const segments = parseSegments(uri);
  const name = segments.pop() ?? '';
  return {directory: await openSegments(segments), name};
}

export async function openFile(uri: string, create = false) {
  const {directory, name} = await openParent(uri);
  return directory.getFileHandle(name, {create});
}

/** Resolves to null where `operation` fails because the entry is missing. */
export async function allowMissing<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    const isMissing =
      error instanceof DOMException &&
      ['NotFoundError', 'TypeMismatchError'].includes(error.name);
    if (isMissing) return null;
    throw error;
  }
}

/** Views can load file URIs once this resolves. */
export async function startFileServiceWorker(): Promise<void> {
  const {serviceWorker} = navigator;
  if (serviceWorker.controller) return;
  const isControlled = new Promise(resolve =>
    serviceWorker.addEventListener('controllerchange', resolve, {once: true}),
  );
  await serviceWorker.register('/file-service-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await isControlled;
}
