/** True for the link with which the iOS share extension opens the app. */
export function isShareLink(url: string): boolean {
  return url.startsWith('spolia://dataUrl=');
}
