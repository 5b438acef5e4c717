const LINK = /\bhttps?:\/\/(?:[^\s/?#\\]*@)?(?:www\.)?([^\s/?#:\\]+)[^\s<>"]*/i;
const TRAILING_PUNCTUATION = /[.,;:!?'’”]+$/;

/** The first http or https link in `text`. */
export function findLink(text: string): {url: string; host: string} | null {
  const [match, host] = LINK.exec(text) ?? [];
  if (!match || !host) return null;
  const url = match.replace(TRAILING_PUNCTUATION, '');
  return {
    // A closing bracket belongs to the link only if the link opens one.
    url: url.includes('(') ? url : url.replace(/\)$/, ''),
    host: host.replace(/[^\p{L}\p{N}]+$/u, ''),
  };
}
