import {openApp} from './support/app';
import {shareFilesIn, toChosenFile} from './support/importFiles';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

test('a shared file that is not a picture is refused by name', async ({
  page,
}) => {
  await shareFilesIn(page, [toChosenFile('brief.pdf', Buffer.from('%PDF'))]);
  await expect(page.getByRole('dialog')).toContainText(/1 failed.*brief\.pdf/);
});
