/** Android's launcher shortcut and Assistant capability for the camera. */

import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_PATHS = ['xml/shortcuts.xml', 'values/capture_shortcuts.xml'];

const SHORTCUTS_METADATA = {
  $: {
    'android:name': 'android.app.shortcuts',
    'android:resource': '@xml/shortcuts',
  },
};

const withShortcutResources: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const {platformProjectRoot} = modConfig.modRequest;
      for (const resourcePath of RESOURCE_PATHS) {
        const template = await readFile(
          path.join(__dirname, 'android', resourcePath),
          'utf8',
        );
        const outputPath = path.join(
          platformProjectRoot,
          'app/src/main/res',
          resourcePath,
        );
        await mkdir(path.dirname(outputPath), {recursive: true});
        await writeFile(
          outputPath,
          template.replaceAll('{{package}}', `${config.android?.package}`),
        );
      }
      return modConfig;
    },
  ]);

const withCaptureShortcuts: ConfigPlugin = config =>
  withAndroidManifest(withShortcutResources(config), modConfig => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      modConfig.modResults,
    );
    Object.assign(activity, {'meta-data': [SHORTCUTS_METADATA]});
    return modConfig;
  });

export default withCaptureShortcuts;
