import {imagesContract, renderContent} from '@/__tests__/contracts/images';
import {importsContract} from '@/__tests__/contracts/imports';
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
    async receiveShare(paths) {
      // The app's own subscriber would remove the copies before they are read.
      await page.evaluate(() => {
        const {files, subscribeToShares} = window.spolia.device;
        files.remove = async () => {};
        window.share = new Promise(onShare => subscribeToShares({onShare}));
      });
      chosenPaths = paths;
      await pressButtons(page, 'Dev panel', 'Share files in');
      return page.evaluate(() => window.share);
    },
  };
});
