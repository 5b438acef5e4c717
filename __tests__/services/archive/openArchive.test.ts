import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {is, sql} from 'drizzle-orm';
import {getTableConfig, SQLiteTable} from 'drizzle-orm/sqlite-core';

import {
  createTestDevice,
  openTestServices,
  restartServices,
} from '@/__tests__/support/testServices';
import {DATABASE_NAME} from '@/services/archive/openArchive';
import {itemIndex} from '@/services/database/schema/search';
import {createTemporaryUri} from '@/services/media/mediaFiles';

const SCHEMA_DIRECTORY = path.resolve(
  __dirname,
  '../../../services/database/schema',
);

test('a damaged database is reported and left untouched', async () => {
  const device = createTestDevice();
  const databasePath = path.join(device.rootDirectory, DATABASE_NAME);
  const damagedContent = 'not a database '.repeat(100);
  writeFileSync(databasePath, damagedContent);

  await expect(openTestServices({device})).rejects.toThrow('not a database');
  expect(readFileSync(databasePath, 'utf8')).toBe(damagedContent);
});

test('a database from a newer release is refused', async () => {
  const services = await openTestServices();
  await services.archive.db.run('PRAGMA user_version = 999');
  await expect(restartServices(services)).rejects.toThrow('newer version');
});

test('the device id is kept between launches', async () => {
  const services = await openTestServices();
  const restarted = await restartServices(services);
  expect(restarted.archive.deviceId).toBe(services.archive.deviceId);
});

test('temporary files are removed at launch', async () => {
  const services = await openTestServices();
  const uri = createTemporaryUri(services.archive);
  await services.device.files.write(uri, 'export');
  await restartServices(services);
  expect(await services.device.files.getInfo(uri)).toBeNull();
});

test('the migrations create the columns that the Drizzle schema declares', async () => {
  const {archive} = await openTestServices();
  const tables = readdirSync(SCHEMA_DIRECTORY)
    .flatMap(name => Object.values(require(path.join(SCHEMA_DIRECTORY, name))))
    .filter(value => is(value, SQLiteTable) && value !== itemIndex)
    .map(getTableConfig);

  expect(tables.length).toBeGreaterThan(0);
  for (const {name, columns} of tables) {
    const rows = await archive.db.values(
      sql`SELECT name, "notnull" FROM pragma_table_xinfo(${name})`,
    );
    const expected = columns.map(column => [
      column.name,
      Number(column.notNull),
    ]);
    expect({[name]: Object.fromEntries(rows)}).toEqual({
      [name]: Object.fromEntries(expected),
    });
  }
});

test('the generated index table has every column that typed queries read', async () => {
  const {archive} = await openTestServices();
  const rows = await archive.db.values(
    "SELECT name FROM pragma_table_xinfo('itemIndex')",
  );
  const declaredNames = getTableConfig(itemIndex).columns.map(({name}) => name);
  expect(rows.flat()).toEqual(expect.arrayContaining(declaredNames));
});
