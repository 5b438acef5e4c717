/** Every screen, sheet and dialog, with the buttons that lead to it. */

type Step = [screenName: string, ...buttonNames: (string | RegExp)[]];

/** By starting path. Each step continues from the one before it. */
export const SCREEN_TOURS: Record<string, Step[]> = {
  '/': [
    ['time'],
    ['filter', 'Filter'],
    ['filter-more', 'Building', '2 stars', 'Category', 'More filters'],
    ['filtered', 'Done'],
    ['save-search', 'Save search'],
    ['import', 'Cancel', 'Import'],
  ],
  '/?tour=detail': [
    ['detail', /^Photo,/],
    ['detail-date', 'Date'],
    ['detail-position', 'Close', 'Position'],
    ['detail-map', 'Choose on the map'],
    ['detail-refile', 'Close', 'Change'],
    ['detail-delete', 'Delete'],
    ['zoom', 'Cancel', 'Zoom'],
    ['adjust', 'Close', 'Adjust'],
  ],
  '/?tour=selection': [
    ['select', 'Select', 'Select all'],
    ['select-more', 'More'],
    ['select-project', 'Cancel', 'Project'],
    ['select-rate', 'Cancel', 'Rate'],
    ['select-export', 'Cancel', 'Export'],
    ['select-tag', 'Cancel', 'Tag'],
    ['composer', 'Close', 'Make Board'],
    ['composer-options', 'Report A3', 'Options'],
    ['composer-plate', /^Plate 1,/],
    ['present', 'Done', 'Present', 'Captions'],
    ['composer-add', 'Close', 'Add photos'],
    ['boards', 'Back', 'Back', 'Boards'],
  ],
  '/reference': [
    ['reference'],
    ['to-file', /^To file/],
    ['to-file-visit', 'Skip'],
    ['name-visit', 'Name this visit'],
  ],
  '/project': [
    ['projects'],
    ['project-new', 'New project'],
    ['project', 'Cancel', /^Helsinki/],
    ['project-edit', 'Edit project'],
    ['project-send', 'Send project'],
    ['project-cover', 'Cancel', 'Edit project', 'Set cover'],
  ],
  '/place': [['place']],
  '/capture': [
    ['camera'],
    ['quick-file-type', 'Shutter'],
    ['quick-file-category', 'Building'],
    ['camera-banner', 'Civic'],
    ['add-more', 'Add more'],
    ['quick-file-shortcuts', 'Done', 'Shutter'],
    ['camera-run', 'Same as last', 'Keep', 'Shutter'],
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
