import type {Page} from '@playwright/test';

/**
 * Playwright cannot answer `showDirectoryPicker`, so the user's choice becomes
 * a directory in the origin private file system. Null stands for Cancel.
 */
export function setPickedDirectory(page: Page, name: string | null) {
  return page.evaluate(directoryName => {
    window.showDirectoryPicker = async () => {
      if (directoryName === null) throw new DOMException('', 'AbortError');
      const root = await navigator.storage.getDirectory();
      return root.getDirectoryHandle(directoryName, {create: true});
    };
  }, name);
}
