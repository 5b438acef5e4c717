import type {IncomingFile} from '@/services/capabilities/imports';

type ChooserOptions = Partial<
  Pick<HTMLInputElement, 'accept' | 'webkitdirectory'>
>;

/** Opens the browser's file or directory chooser. Empty when cancelled. */
export function chooseFiles(options: ChooserOptions = {}): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', multiple: true, hidden: true}, options);
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export function toIncomingFile(file: File): IncomingFile {
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    size: file.size,
    modifiedAtMs: file.lastModified,
    isTemporary: false,
  };
}
