import plist from '@expo/plist';
import mapValues from 'lodash/mapValues';

import {listLinkedPackages, runPrebuild} from './support/project';

const PERMISSION_REASONS = {
  NSCameraUsageDescription: 'Capture',
  NSLocationWhenInUseUsageDescription: 'The place of a shot',
  NSMicrophoneUsageDescription: 'Sound in videos',
  NSMotionUsageDescription:
    'Never prompted; required because Core Motion is linked',
  NSPhotoLibraryAddUsageDescription:
    'Save to Photos, and Save Image in the share sheet',
  NSPhotoLibraryUsageDescription: 'Album import',
};

const XCODE_PROJECT = 'Spolia.xcodeproj/project.pbxproj';
const SHARE_CONTROLLER = 'ShareExtension/ShareViewController.swift';
const XCODE_OBJECT_ID = /\b[0-9A-F]{24}\b/g;

let project;

const readPlist = (name: string) => plist.parse(project.readFile(name));

beforeAll(() => {
  project = runPrebuild('ios');
});

test('the app has exactly the listed permissions', () => {
  const keys = Object.keys(readPlist('Spolia/Info.plist'));
  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual(
    Object.keys(PERMISSION_REASONS),
  );
});

test('the app uses the scene life cycle', () => {
  const {UIApplicationSceneManifest} = readPlist('Spolia/Info.plist');
  expect(JSON.stringify(UIApplicationSceneManifest)).toContain(
    'EXExpoAppSceneDelegate',
  );
  expect(project.readFile('Spolia/AppDelegate.swift')).toContain(
    'ExpoReactNativeFactoryProvider',
  );
});

test('the app runs in the background only for sync', () => {
  expect(readPlist('Spolia/Info.plist').UIBackgroundModes.sort()).toEqual([
    'fetch',
    'processing',
  ]);
});

test('ML Kit is linked on Android and not on iOS', () => {
  const hasMlKit = platform =>
    listLinkedPackages(platform).some(({name}) => name.includes('ml-kit'));
  expect({android: hasMlKit('android'), ios: hasMlKit('ios')}).toEqual({
    android: true,
    ios: false,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(readPlist('Spolia/PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the app is entitled to its iCloud Drive container', () => {
  expect(readPlist('Spolia/Spolia.entitlements')).toMatchObject({
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [
      'iCloud.app.spolia.archive',
    ],
  });
});

test('the share extension is a target', () => {
  expect(project.readFile(XCODE_PROJECT)).toContain('ShareExtension.appex');
});

test('the share extension waits for every image', () => {
  const source = project.readFile(SHARE_CONTROLLER);
  expect(source).toContain('func countLoadedAttachment()');
  expect(source).not.toContain('if index ==');
});

test('the share extension starts only after it has been presented', () => {
  expect(project.readFile(SHARE_CONTROLLER)).toContain(
    'hideView: Bool = false',
  );
});

test('the share extension passes links and text as files', () => {
  const source = project.readFile(SHARE_CONTROLLER);
  expect(source).toContain('func handleTextAsFile(');
  expect(source).not.toMatch(/await handle(Url|Text)\(/);
});

test('the share extension is offered for pictures and PDFs', () => {
  const {NSExtension} = readPlist('ShareExtension/ShareExtension-Info.plist');
  expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatch(
    /"public\.image".*"com\.adobe\.pdf"/s,
  );
});

test('the App Intent is compiled into the app', () => {
  expect(project.readFile(XCODE_PROJECT)).toContain(
    'CaptureIntent.swift in Sources',
  );
});

test('a second prebuild gives the same files, but for random Xcode ids', () => {
  const readWithoutIds = () =>
    mapValues(project.readAllFiles(), text =>
      text.replace(XCODE_OBJECT_ID, ''),
    );
  const firstFiles = readWithoutIds();
  project.repeatPrebuild();
  expect(readWithoutIds()).toEqual(firstFiles);
});
