/** Siri, Shortcuts and the Action button need the intent in the app target. */

import {readFileSync} from 'node:fs';
import path from 'node:path';

import {IOSConfig, type ConfigPlugin} from 'expo/config-plugins';

const FILE_NAME = 'CaptureIntent.swift';

const withCaptureIntent: ConfigPlugin = config =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: readFileSync(path.join(__dirname, 'ios', FILE_NAME), 'utf8'),
    overwrite: true,
  });

export default withCaptureIntent;
