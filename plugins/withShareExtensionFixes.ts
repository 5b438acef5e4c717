/** Corrects the share extension that expo-share-intent generates. */

import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {withFinalizedMod, type ConfigPlugin} from 'expo/config-plugins';

// The template opens the app when the last-indexed image has loaded, which
// loses images that load more slowly. Counting waits for all of them.
const CONTROLLER_REPLACEMENTS = {
  'if index == (content.attachments?.count)! - 1 {':
    'if self.countLoadedAttachment() == content.attachments?.count {',
  '  override func viewDidLoad() {': `  private var loadedAttachmentCount = 0

  private func countLoadedAttachment() -> Int {
    loadedAttachmentCount += 1
    return loadedAttachmentCount
  }

  override func viewDidLoad() {`,
};

async function patchFile(
  filePath: string,
  replacements: Record<string, string>,
) {
  let source = await readFile(filePath, 'utf8');
  for (const [searchText, replacement] of Object.entries(replacements)) {
    if (!source.includes(searchText)) {
      throw new Error(`${filePath} does not contain "${searchText}"`);
    }
    source = source.replaceAll(searchText, replacement);
  }
  await writeFile(filePath, source);
}

const withShareExtensionFixes: ConfigPlugin = config =>
  withFinalizedMod(config, [
    'ios',
    async modConfig => {
      const directory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'ShareExtension',
      );
      await patchFile(
        path.join(directory, 'ShareViewController.swift'),
        CONTROLLER_REPLACEMENTS,
      );
      await patchFile(path.join(directory, 'ShareExtension-Info.plist'), {
        [`${config.name} - Share Extension`]: config.name,
      });
      return modConfig;
    },
  ]);

export default withShareExtensionFixes;
