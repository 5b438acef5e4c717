import {Linking} from 'react-native';

const WEB_SCHEME = /^https?:\/\//i;

export async function openLink(url: string): Promise<void> {
  if (!WEB_SCHEME.test(url)) throw new Error(`url ${url} is not http or https`);
  // Android matches a scheme by case.
  await Linking.openURL(url.replace(WEB_SCHEME, text => text.toLowerCase()));
}
