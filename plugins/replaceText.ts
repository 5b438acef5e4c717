/** Throws if a text is missing, so that a changed template fails the build. */
export function replaceText(
  sourceName: string,
  source: string,
  replacements: Record<string, string>,
): string {
  let result = source;
  for (const [searchText, replacement] of Object.entries(replacements)) {
    if (!result.includes(searchText)) {
      throw new Error(`${sourceName} does not contain "${searchText}"`);
    }
    result = result.replaceAll(searchText, () => replacement);
  }
  return result;
}
