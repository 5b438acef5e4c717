/** Corrects the share extension that expo-share-intent generates. */

import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {withFinalizedMod, type ConfigPlugin} from 'expo/config-plugins';

import {SHARED_TEXT_FILE_NAME} from '../constants/shareExtension';
import {replaceText} from './replaceText';

const ADDED_MEMBERS = `  private var loadedAttachmentCount = 0

  private func countLoadedAttachment() -> Int {
    loadedAttachmentCount += 1
    return loadedAttachmentCount
  }

  private func handleTextAsFile(content: NSExtensionItem, attachment: NSItemProvider, index: Int) async {
    let type = attachment.hasItemConformingToTypeIdentifier(urlContentType) ? urlContentType : textContentType
    let item = try? await attachment.loadItem(forTypeIdentifier: type)
    let text = (item as? URL)?.absoluteString ?? (item as? String) ?? ""
    let url = FileManager.default.temporaryDirectory.appendingPathComponent("${SHARED_TEXT_FILE_NAME}")
    try? text.write(to: url, atomically: true, encoding: .utf8)
    await handleFileURL(content: content, url: url, index: index)
  }
`;

const CONTROLLER_REPLACEMENTS = {
  // The template opens the app when the last-indexed image has loaded, which
  // loses images that load more slowly. Counting waits for all of them.
  'if index == (content.attachments?.count)! - 1 {':
    'if self.countLoadedAttachment() == content.attachments?.count {',
  // It hands over either files or a link or text, whichever loads last.
  'await handleUrl(': 'await handleTextAsFile(',
  'await handleText(': 'await handleTextAsFile(',
  'await handlePrepocessing(': 'await handleTextAsFile(',
  '  override func viewDidLoad() {': `${ADDED_MEMBERS}\n  override func viewDidLoad() {`,
};

async function patchFile(
  filePath: string,
  replacements: Record<string, string>,
) {
  const source = await readFile(filePath, 'utf8');
  await writeFile(filePath, replaceText(filePath, source, replacements));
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
