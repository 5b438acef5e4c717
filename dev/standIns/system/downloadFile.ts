import {readBlob} from '../storage/blobs';

export async function downloadFile(
  uri: string,
  mimeType: string,
): Promise<void> {
  // A copy, because the caller removes the file later.
  const content = (await readBlob(uri)).stream();
  const headers = {'Content-Type': mimeType};
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    await new Response(content, {headers}).blob(),
  );
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
  URL.revokeObjectURL(link.href);
}
