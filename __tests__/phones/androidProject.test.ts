import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {DOMParser} from '@xmldom/xmldom';
import {difference, uniq} from 'lodash';

import packageJson from '@/package.json';

import {
  listLinkedPackages,
  PROJECT_ROOT,
  readFiles,
  runPrebuild,
} from './support/project';

const RELEASE_PERMISSION_REASONS = {
  ACCESS_COARSE_LOCATION:
    'The place of a shot, where precise location is refused',
  ACCESS_FINE_LOCATION: 'The place of a shot',
  ACCESS_MEDIA_LOCATION: 'GPS in imported photos',
  ACCESS_NETWORK_STATE: 'Retrying sync, and waiting for Wi-Fi',
  CAMERA: 'Capture',
  HIGH_SAMPLING_RATE_SENSORS: 'The level',
  READ_EXTERNAL_STORAGE: 'Album import up to Android 12',
  READ_MEDIA_IMAGES: 'Album import',
  READ_MEDIA_VIDEO: 'Album import',
  READ_MEDIA_VISUAL_USER_SELECTED: 'Album import with limited access',
  RECORD_AUDIO: 'Sound in videos',
  VIBRATE: 'The haptic tick of the level',
  WRITE_EXTERNAL_STORAGE:
    'Save to Photos up to Android 10, and expo-media-library up to Android 12',
};

const MAIN_MANIFEST = 'app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'app/src/release/AndroidManifest.xml';

function listElementNames(manifests: string[], tagName: string, {isRemoved}) {
  return manifests
    .flatMap(xml => [
      ...new DOMParser()
        .parseFromString(xml.trim(), 'text/xml')
        .getElementsByTagName(tagName),
    ])
    .filter(
      element =>
        (element.getAttribute('tools:node') === 'remove') === isRemoved,
    )
    .map(element => element.getAttribute('android:name').split('.').at(-1));
}

/** Merges in the libraries' manifests, as Gradle does later. */
function listMergedPermissions(appManifests: string[]) {
  const libraryManifests = listLinkedPackages('android')
    .flatMap(({androidDirectories}) => androidDirectories)
    .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(filePath => readFileSync(filePath, 'utf8'));
  const manifests = [...appManifests, ...libraryManifests];
  return difference(
    uniq(listElementNames(manifests, 'uses-permission', {isRemoved: false})),
    listElementNames(appManifests, 'uses-permission', {isRemoved: true}),
  ).sort();
}

const listReleasePermissions = project =>
  listMergedPermissions(
    [MAIN_MANIFEST, RELEASE_MANIFEST].map(project.readFile),
  );

describe('without a maps key', () => {
  let project;

  beforeAll(() => {
    project = runPrebuild('android', {SPOLIA_MAPS_KEY: ''});
  });

  test('a release has exactly the listed permissions', () => {
    expect(listReleasePermissions(project)).toEqual(
      Object.keys(RELEASE_PERMISSION_REASONS),
    );
  });

  test('a development build can reach Metro', () => {
    const manifests = [MAIN_MANIFEST, 'app/src/debug/AndroidManifest.xml'];
    expect(listMergedPermissions(manifests.map(project.readFile))).toContain(
      'INTERNET',
    );
  });

  test("a release has none of ML Kit's uploader", () => {
    const manifests = [project.readFile(RELEASE_MANIFEST)];
    const removedNames = ['service', 'receiver'].flatMap(tagName =>
      listElementNames(manifests, tagName, {isRemoved: true}),
    );
    expect(removedNames).toEqual([
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });

  test('expo-camera is built from source without its barcode scanner', () => {
    expect(project.readFile('gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain(
      'expo-camera',
    );
  });

  test('cloud backup is off', () => {
    expect(project.readFile(MAIN_MANIFEST)).toContain(
      'android:allowBackup="false"',
    );
  });

  test('the app receives one shared image or many', () => {
    const actions = listElementNames(
      [project.readFile(MAIN_MANIFEST)],
      'action',
      {isRemoved: false},
    );
    expect(actions).toEqual(expect.arrayContaining(['SEND', 'SEND_MULTIPLE']));
  });

  test('the app receives PDFs', () => {
    expect(project.readFile(MAIN_MANIFEST)).toContain('"application/pdf"');
  });

  test('expo-share-intent does not receive shares as well', () => {
    const names = listLinkedPackages('android').map(({name}) => name);
    expect(names).not.toContain('expo-share-intent');
  });

  test('the main activity sets the flag that incoming-shares reads', () => {
    const [, extraName] = /putExtra\((".+"), savedInstanceState != null\)/.exec(
      project.readFile('app/src/main/java/app/spolia/archive/MainActivity.kt'),
    );
    const sources = readFiles(`${PROJECT_ROOT}/modules/incoming-shares`);
    expect(Object.values(sources).join()).toContain(extraName);
  });

  test('the main activity declares the shortcuts', () => {
    expect(project.readFile(MAIN_MANIFEST)).toContain(
      'android:resource="@xml/shortcuts"',
    );
  });

  test.each([
    'android:targetClass="app.spolia.archive.MainActivity"',
    'android:data="spolia://capture"',
    'android:value="spolia://capture{?project}"',
  ])('shortcuts.xml has %s', attribute => {
    expect(project.readFile('app/src/main/res/xml/shortcuts.xml')).toContain(
      attribute,
    );
  });

  test('a second prebuild gives the same files', () => {
    const firstFiles = project.readAllFiles();
    project.repeatPrebuild();
    expect(project.readAllFiles()).toEqual(firstFiles);
  });
});

test('a maps key adds only INTERNET to a release', () => {
  const project = runPrebuild('android', {SPOLIA_MAPS_KEY: 'test-key'});
  expect(project.readFile(MAIN_MANIFEST)).toContain('test-key');
  expect(
    difference(
      listReleasePermissions(project),
      Object.keys(RELEASE_PERMISSION_REASONS),
    ),
  ).toEqual(['INTERNET']);
});
