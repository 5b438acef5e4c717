import {imagesContract, renderContent} from '@/__tests__/contracts/images';
import {importsContract} from '@/__tests__/contracts/imports';
import {pdfsContract} from '@/__tests__/contracts/pdfs';
import {expectSrgbRed, readDisplayP3Heic} from '@/__tests__/support/displayP3';
import {removeTemporaryDirectories} from '@/__tests__/support/temporaryDirectory';

import {pressButtons} from './support/app';
import {testStandInContract} from './support/standIns';
import {test} from './support/test';

test.afterAll(removeTemporaryDirectories);

testStandInContract('images', {
  ...imagesContract,
  // The phones decode HEIC like any other format, and this stand-in does not.
  async 'a Display P3 HEIC is converted to sRGB'(subject) {
    const {bytes} = await renderContent(subject, readDisplayP3Heic());
    await expectSrgbRed(bytes);
  },
});

testStandInContract('PDF', pdfsContract);

testStandInContract('imports', importsContract, (device, page) => {
  let chosenPaths: string[] = [];
  page.on('filechooser', chooser =>
    chosenPaths.length > 0
      ? chooser.setFiles(chosenPaths)
      : chooser.element().dispatchEvent('cancel'),
  );
  return {
    ...device,
    answerPicker: paths => (chosenPaths = paths),
    setLibrary: directory => (chosenPaths = [directory]),
    async setClipboard(image) {
      await page
        .context()
        .grantPermissions(['clipboard-read', 'clipboard-write']);
      await page.evaluate(
        bytes => {
          const type = bytes ? 'image/png' : 'text/plain';
          const blob = new Blob([bytes ?? 'text'], {type});
          return navigator.clipboard.write([new ClipboardItem({[type]: blob})]);
        },
        image && new Uint8Array(image),
      );
    },
    async receiveSavedFile(saveFile) {
      const download = page.waitForEvent('download');
      await saveFile();
      return (await download).path();
    },
    async receiveShare(paths, text = '') {
      // The app's own subscriber would remove the copies before they are read.
      await page.evaluate(() => {
        const {files, subscribeToShares} = window.spolia.device;
        files.remove = async () => {};
        window.share = new Promise(resolve =>
          subscribeToShares({onShare: (...args) => resolve(args)}),
        );
      });
      chosenPaths = paths;
      await pressButtons(page, 'Dev panel');
      await page.getByLabel('Shared text').fill(text);
      await pressButtons(page, 'Share files in');
      const [files, sharedText] = await page.evaluate(() => window.share);
      return {files, text: sharedText};
    },
  };
});
