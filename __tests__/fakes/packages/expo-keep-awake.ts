export const activeTags = new Set<string>();

export async function activateKeepAwakeAsync(tag: string) {
  activeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  activeTags.delete(tag);
}
