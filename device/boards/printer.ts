import {Inter_400Regular} from '@expo-google-fonts/inter/400Regular';
import {Inter_500Medium} from '@expo-google-fonts/inter/500Medium';
import {Asset} from 'expo-asset';
import {printToFileAsync} from 'expo-print';

import {assertPrintable, type Printer} from '@/services/capabilities/boards';

import {files} from '../storage/files';

/** A percentage. Android's WebView otherwise follows the system's text size. */
const TEXT_ZOOM = 100;

async function readFont(moduleId: number): Promise<string> {
  // In a release build this copies from the app's bundle, without a network.
  const {localUri, name} = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`Font asset ${name} has no localUri`);
  return files.readBase64(localUri);
}

export const printer: Printer = {
  readFonts: async () => ({
    regular: await readFont(Inter_400Regular),
    medium: await readFont(Inter_500Medium),
  }),

  async printToPdf(html, pageSize) {
    assertPrintable(html);
    const {uri} = await printToFileAsync({
      html,
      ...pageSize,
      textZoom: TEXT_ZOOM,
    });
    return uri;
  },
};
