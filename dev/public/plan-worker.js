/**
 * Writes a blob into a file of the origin private file system. Only a worker
 * can write in place: the page's own API copies the whole file each time.
 */

async function writeAt({handle, position, blob}) {
  const file = await handle.createSyncAccessHandle();
  try {
    let offset = position;
    for await (const chunk of blob.stream()) {
      offset += file.write(chunk, {at: offset});
    }
  } finally {
    file.close();
  }
}

self.addEventListener('message', ({data, ports: [port]}) => {
  writeAt(data).then(
    () => port.postMessage(null),
    error => port.postMessage(error),
  );
});
