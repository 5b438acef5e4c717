import {PixelRatio} from 'react-native';

import {boardCapabilities} from '@/device/boards';

import {captureViewContract, printerContract} from '../contracts/boards';
import {testContract} from '../contracts/contract';
import {retainedObjects} from '../fakes/packages/expo-image-manipulator';
import {printToFileAsync} from '../fakes/packages/expo-print';
import {sandboxFiles as files} from '../fakes/phoneState';
import {expectSrgbRed} from '../support/displayP3';

// Jest gives every asset the same module id, so the fonts are told apart by style.
jest.mock('@expo-google-fonts/inter/400Regular', () => ({
  Inter_400Regular: '400Regular',
}));
jest.mock('@expo-google-fonts/inter/500Medium', () => ({
  Inter_500Medium: '500Medium',
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: style => ({
      localUri: null,
      downloadAsync: async () => ({
        localUri: `file://${require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`)}`,
      }),
    }),
  },
}));

const {printer, captureView} = boardCapabilities;
const A4 = {width: 595, height: 842};

describe('printer', () => {
  testContract(printerContract, () => ({printer, files}));

  test("ignores the system's text size", async () => {
    await printer.printToPdf('', A4);
    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({textZoom: 100}),
    );
  });

  test('rejects when the PDF cannot be written', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('PdfWriteException'));
    await expect(printer.printToPdf('', A4)).rejects.toThrow(
      'PdfWriteException',
    );
  });
});

describe.each([1, 2, 2.625, 3])('captureView at pixel ratio %d', pixelRatio => {
  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  });

  testContract(captureViewContract, () => ({
    files,
    captureMountedView: pixelSize => captureView({}, pixelSize),
    captureMissingView: pixelSize => captureView(null, pixelSize),
  }));
});

test('captureView writes sRGB', async () => {
  const {uri} = await captureView({}, {width: 30, height: 30});
  await expectSrgbRed(Buffer.from(await files.readBytes(uri)));
});

test('captureView releases its bitmaps and its intermediate file', async () => {
  await captureView({}, {width: 30, height: 30});
  const names = await files.listNames(files.cacheUri);
  expect(names.filter(name => name.endsWith('.png'))).toEqual([]);
  expect(retainedObjects.size).toBe(0);
});
