import {
  captureAndFile,
  getButton,
  getCells,
  openApp,
  pressButtons,
  TABLET_VIEWPORT,
} from './support/app';
import {expect, test} from './support/test';

const openTab = (page, name) => page.getByRole('tab', {name}).click();
const getHeading = (page, name) =>
  page.getByRole('heading', {name, exact: true});
const getSearchField = page => page.getByRole('textbox', {name: 'Search'});

test('a fresh install offers Capture, Import and Restore, and no sign-in', async ({
  page,
}) => {
  await openApp(page);

  for (const name of [
    'Capture your first reference',
    'Import',
    'Restore my archive',
  ]) {
    await expect(getButton(page, name)).toBeInViewport();
  }
  await expect(getCells(page)).toHaveCount(0);
  await expect(page.getByText(/sign.?in|log.?in|account/i)).toHaveCount(0);
});

test('an item with only a type is listed under it as partially tagged', async ({
  page,
}) => {
  await openApp(page);
  await captureAndFile(page, 'Element', 'Later');

  await openTab(page, 'Reference');
  await pressButtons(page, 'Expand Element');
  await expect(getButton(page, 'Partially tagged')).toContainText('1');
  await pressButtons(page, 'Partially tagged');

  await expect(getHeading(page, 'Element · Partially tagged')).toBeVisible();
  await expect(getCells(page)).toHaveAccessibleName('Photo, Partially tagged');
});

test('a minimum rating of 4 keeps two of the items rated 2, 4 and 5', async ({
  page,
}) => {
  await openApp(page, '/?sample=3');
  for (const [index, rating] of [2, 4, 5].entries()) {
    await getCells(page).nth(index).click();
    const star = getButton(page, `${rating} stars`);
    // A tap on the rating that a sample item already has would clear it.
    if ((await star.getAttribute('aria-pressed')) !== 'true')
      await star.click();
    await pressButtons(page, 'Back');
  }

  await pressButtons(page, 'Filter', '4 stars', 'Done');
  await expect(getCells(page)).toHaveCount(2);

  await pressButtons(page, 'Remove filter: 4 stars and up');
  await expect(getCells(page)).toHaveCount(3);
});

test('a search with no match can be cleared in every mode of a tablet', async ({
  page,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openApp(page, '/?sample=2');

  for (const mode of ['Time', 'Reference', 'Project', 'Place']) {
    await openTab(page, mode);
    await getSearchField(page).fill('zzz');
    await expect(getHeading(page, 'No references match')).toBeVisible();
    await pressButtons(page, 'Clear filters');
    await expect(getHeading(page, 'No references match')).toBeHidden();
  }
});

test('an alias offers a chip that jumps to its tag', async ({page}) => {
  await openApp(page);
  await captureAndFile(page, 'Building', 'Civic');

  await getSearchField(page).fill('town hall');
  await pressButtons(page, 'Civic');
  await expect(getHeading(page, 'Civic')).toBeVisible();
  await expect(getCells(page)).toHaveCount(1);

  await pressButtons(page, 'Back');
  await expect(getButton(page, 'Collapse Building')).toBeVisible();
});

test('a project is created, renamed and deleted', async ({page}) => {
  const nameField = page.getByRole('textbox', {name: 'Project name'});
  await openApp(page, '/project?sample=1');

  await pressButtons(page, 'New project');
  await nameField.fill('THESIS');
  await pressButtons(page, 'Create');
  await expect(page.getByRole('alert')).toHaveText(
    'There is already a project called “Thesis”.',
  );
  await nameField.fill('Boat house');
  await pressButtons(page, 'Create', 'Boat house', 'Edit project', 'Rename');
  await nameField.fill('Boat shed');
  await pressButtons(page, 'Save');
  await expect(getHeading(page, 'Boat shed')).toBeVisible();

  await pressButtons(page, 'Edit project', 'Delete project', 'Delete');
  await expect(getButton(page, 'Thesis')).toBeVisible();
  await expect(getButton(page, /^Boat/)).toHaveCount(0);
});

test('a collection link with an invalid scope says so', async ({page}) => {
  await openApp(page, '/collection?title=Stairs&scope=%7B');
  await expect(getHeading(page, 'This link does not work')).toBeVisible();
});
