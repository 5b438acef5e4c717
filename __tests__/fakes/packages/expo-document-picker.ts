import {Platform} from 'react-native';

import {takePickerResult} from '../pickerState';

export async function getDocumentAsync({copyToCacheDirectory = true} = {}) {
  // The iOS picker itself always makes a copy.
  const shouldCopy = copyToCacheDirectory || Platform.OS === 'ios';
  return takePickerResult(shouldCopy, (uri, name, stats) => ({
    uri,
    name,
    size: stats.size,
    lastModified: Math.round(stats.mtimeMs),
  }));
}
