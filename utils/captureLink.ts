/**
 * Turns `spolia://capture?…` into a path, and returns other links unchanged.
 * expo-router decodes the query of a custom-scheme URL before parsing it,
 * which would cut a project's name at "&" or "#". It leaves a path's alone.
 */
export function normalizeCaptureLink(link: string): string {
  return link.replace(/^spolia:\/+(?=capture)/, '/');
}
