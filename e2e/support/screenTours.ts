/** Every screen, sheet and dialog, with the buttons that lead to it. */

type Step = [screenName: string, ...buttonNames: (string | RegExp)[]];

/** By starting path. Each step continues from the one before it. */
export const SCREEN_TOURS: Record<string, Step[]> = {
  '/': [
    ['time'],
    ['filter', 'Filter'],
    ['filtered', 'Building', '2 stars', 'Done'],
    ['import', 'Import'],
  ],
  '/?tour=detail': [
    ['detail', /^Photo,/],
    ['detail-refile', 'Change'],
    ['detail-delete', 'Delete'],
    ['zoom', 'Cancel', 'Zoom'],
    ['adjust', 'Close', 'Adjust'],
  ],
  '/?tour=selection': [
    ['select', 'Select', 'Select all'],
    ['select-project', 'Project'],
    ['select-rate', 'Cancel', 'Rate'],
    ['select-export', 'Cancel', 'Export'],
    ['select-tag', 'Cancel', 'Tag'],
    ['composer', 'Close', 'Make Board'],
    ['composer-add', 'Add photos'],
    ['boards', 'Back', 'Back', 'Boards'],
  ],
  '/reference': [['reference'], ['to-file', /^To file/]],
  '/project': [
    ['projects'],
    ['project-new', 'New project'],
    ['project', 'Cancel', /^Helsinki/],
    ['project-edit', 'Edit project'],
    ['project-cover', 'Set cover'],
  ],
  '/place': [['place']],
  '/capture': [
    ['camera'],
    ['quick-file-type', 'Shutter'],
    ['quick-file-category', 'Building'],
    ['camera-banner', 'Civic'],
    ['add-more', 'Add more'],
    ['quick-file-shortcuts', 'Done', 'Shutter'],
  ],
  '/settings': [
    ['settings'],
    ['sync', 'Set up sync'],
    ['trash', 'Back', 'Recently deleted'],
    ['storage', 'Back', 'Storage'],
    ['storage-checked', 'Check archive'],
    ['vocabulary', 'Done', 'Back', 'Vocabulary'],
    ['privacy', 'Back', 'Privacy'],
    ['restore', 'Back', 'Restore my archive'],
    ['export-everything', 'Back', 'Export everything'],
  ],
};
