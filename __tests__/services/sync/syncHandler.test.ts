import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';

import {createTemporaryDirectory} from '@/__tests__/support/temporaryDirectory';
import {handleSyncRequest, SYNC_ROOT_DIRECTORY} from '@/dev/server/syncHandler';

const directory = `test-${randomUUID()}`;
const outsideDirectory = createTemporaryDirectory();
const server = createServer((request, response) =>
  handleSyncRequest(
    request,
    response,
    new URL(request.url, 'http://localhost'),
  ),
);

async function sendRequest(operation, parameters, method = 'POST') {
  const query = new URLSearchParams({directory, ...parameters});
  const response = await fetch(
    `http://127.0.0.1:${server.address().port}/${operation}?${query}`,
    {method},
  );
  return response.status;
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await sendRequest('create', {});
  fs.symlinkSync(
    outsideDirectory,
    path.join(SYNC_ROOT_DIRECTORY, directory, 'link'),
  );
});

afterAll(() => {
  server.close().closeAllConnections();
  fs.rmSync(path.join(SYNC_ROOT_DIRECTORY, directory), {recursive: true});
});

const outsideName = path.basename(outsideDirectory);

test.each([
  ['a parent segment', {path: `../../${outsideName}/file`}],
  ['an absolute path', {path: `${outsideDirectory}/file`}],
  ['a symbolic link', {path: 'link/file'}],
  ['a directory name', {directory: `../${outsideName}`, path: 'file'}],
])(
  'a write that leaves the directory through %s is refused',
  async (_name, parameters) => {
    expect(await sendRequest('write', parameters)).toBe(403);
    expect(fs.readdirSync(outsideDirectory)).toEqual([]);
  },
);

test('the directory itself cannot be removed', async () => {
  expect(await sendRequest('remove', {path: ''})).toBe(403);
});

test('a GET is refused', async () => {
  expect(await sendRequest('list', {}, 'GET')).toBe(405);
});
