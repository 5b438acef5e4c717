import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Asset} from 'expo-asset';

import {assertPrintable, type Printer} from '@/services/capabilities/boards';

import {writeCacheFile} from '../storage/blobs';
import {files} from '../storage/files';

async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(
      `${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.blob();
}

async function readFont(moduleId: number): Promise<string> {
  const url = URL.createObjectURL(
    await fetchBlob(Asset.fromModule(moduleId).uri),
  );
  return files.readBase64(url).finally(() => URL.revokeObjectURL(url));
}

export const printer: Printer = {
  readFonts: async () => ({
    regular: await readFont(Inter_400Regular),
    medium: await readFont(Inter_500Medium),
  }),

  async printToPdf(html, {width, height}) {
    assertPrintable(html);
    const pdf = await fetchBlob(
      `/__dev/print?width=${width}&height=${height}`,
      {
        method: 'POST',
        body: new Blob([html]),
      },
    );
    return writeCacheFile(pdf, 'pdf');
  },
};
