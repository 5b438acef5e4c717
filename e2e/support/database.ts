import type {Page} from '@playwright/test';

/** The values of the SQL `columns` for each stored item, newest first. */
export function readItemColumns(page: Page, columns: string) {
  return page.evaluate(
    statement => window.spolia.archive.db.values(statement),
    `SELECT ${columns} FROM items WHERE NOT deleted ORDER BY importedAt DESC`,
  );
}
