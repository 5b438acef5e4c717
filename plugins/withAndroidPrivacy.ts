/**
 * ML Kit reports usage to Google and has no switch for it. This removes its
 * uploader, and withholds INTERNET from release builds to enforce that.
 */

import path from 'node:path';

import {withDangerousMod, XML, type ConfigPlugin} from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

function createRemoval(name: string) {
  return {$: {'android:name': name, 'tools:node': 'remove'}};
}

function createReleaseManifest(allowInternet: boolean) {
  return {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': allowInternet
        ? []
        : [createRemoval('android.permission.INTERNET')],
      application: {
        'meta-data': createRemoval('com.google.mlkit.vision.DEPENDENCIES'),
        service: [
          `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
          `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
        ].map(createRemoval),
        receiver: createRemoval(
          `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
        ),
      },
    },
  };
}

// Only the release source set, so that a development build still reaches Metro.
const withAndroidPrivacy: ConfigPlugin<{allowInternet: boolean}> = (
  config,
  {allowInternet},
) =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/release/AndroidManifest.xml',
        ),
        xml: createReleaseManifest(allowInternet),
      });
      return modConfig;
    },
  ]);

export default withAndroidPrivacy;
