import type {ExpoConfig} from 'expo/config';

const config: ExpoConfig = {
  name: 'Spolia',
  slug: 'spolia',
  version: '1.0.0',
  scheme: 'spolia',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: {bundleIdentifier: 'app.spolia.archive', supportsTablet: true},
  android: {package: 'app.spolia.archive', allowBackup: false},
  plugins: ['expo-router', 'expo-font', 'expo-sqlite'],
  experiments: {typedRoutes: true},
};

export default config;
