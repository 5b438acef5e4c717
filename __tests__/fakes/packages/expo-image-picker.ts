import {takePickerResult} from '../pickerState';

export const UIImagePickerPreferredAssetRepresentationMode = {
  Current: 'current',
};

export const launchImageLibraryAsync = jest.fn(async () =>
  takePickerResult(true, (uri, fileName, stats) => ({
    uri,
    fileName,
    fileSize: stats.size,
  })),
);
