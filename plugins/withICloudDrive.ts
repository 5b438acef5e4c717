/** Gives the app an iCloud Drive container that shows in the Files app. */

import {
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withICloudDrive: ConfigPlugin = config => {
  const containerId = `iCloud.${config.ios?.bundleIdentifier}`;

  const entitledConfig = withEntitlementsPlist(config, modConfig => {
    Object.assign(modConfig.modResults, {
      'com.apple.developer.icloud-container-identifiers': [containerId],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [containerId],
    });
    return modConfig;
  });

  return withInfoPlist(entitledConfig, modConfig => {
    modConfig.modResults.NSUbiquitousContainers = {
      [containerId]: {
        NSUbiquitousContainerIsDocumentScopePublic: true,
        NSUbiquitousContainerName: config.name,
        NSUbiquitousContainerSupportedFolderLevels: 'Any',
      },
    };
    return modConfig;
  });
};

export default withICloudDrive;
