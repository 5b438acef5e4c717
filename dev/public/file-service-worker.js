/**
 * Serves the origin private file system under /__files/, so that a stored
 * file has a stable URI that views can load, as it does on a phone.
 */

const PATH_PREFIX = '/__files/';

// Each look-up is a call to the browser process, and a grid loads many files.
const directoriesByPath = new Map();

async function openDirectory(segments) {
  const path = segments.join('/');
  if (directoriesByPath.has(path)) return directoriesByPath.get(path);
  let directory = await navigator.storage.getDirectory();
  for (const segment of segments) {
    directory = await directory.getDirectoryHandle(segment);
  }
  directoriesByPath.set(path, directory);
  return directory;
}

async function openFile(pathname) {
  const segments = pathname
    .slice(PATH_PREFIX.length)
    .split('/')
    .map(decodeURIComponent);
  const directory = await openDirectory(segments.slice(0, -1));
  const handle = await directory.getFileHandle(segments.at(-1));
  return handle.getFile();
}

function createResponse(file, rangeHeader) {
  const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '');
  if (!range) return new Response(file);
  const start = Number(range[1]);
  const end = Math.min(Number(range[2] || Infinity), file.size - 1);
  return new Response(file.slice(start, end + 1, file.type), {
    status: 206,
    headers: {'Content-Range': `bytes ${start}-${end}/${file.size}`},
  });
}

async function serveFile(request) {
  try {
    const file = await openFile(new URL(request.url).pathname);
    return createResponse(file, request.headers.get('Range'));
  } catch (error) {
    if (error.name !== 'NotFoundError') throw error;
    // An empty body fails in the view, where a 404 would also be logged.
    return new Response(null, {status: 204});
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', () => self.clients.claim());
self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith(PATH_PREFIX)) {
    event.respondWith(serveFile(event.request));
  }
});
