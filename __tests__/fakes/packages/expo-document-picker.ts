import {takePickerResult} from '../pickerState';

export async function getDocumentAsync({copyToCacheDirectory = true} = {}) {
  return takePickerResult(copyToCacheDirectory, (uri, name, stats) => ({
    uri,
    name,
    size: stats.size,
    lastModified: Math.round(stats.mtimeMs),
  }));
}
