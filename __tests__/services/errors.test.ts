import {isDiskFullError, NotEnoughSpaceError} from '@/utils/errors';

test.each([
  'ENOSPC: no space left on device, write',
  'database or disk is full',
])('"%s" as a cause means a full disk', message => {
  const error = new Error('copy failed', {cause: new Error(message)});

  expect(isDiskFullError(error)).toBe(true);
});

test('the code ERR_DISK_FULL means a full disk in any language', () => {
  const error = new Error('Nicht genügend Speicherplatz');

  expect(isDiskFullError(Object.assign(error, {code: 'ERR_DISK_FULL'}))).toBe(
    true,
  );
});

test('a failed free-space check means a full disk', () => {
  expect(isDiskFullError(new NotEnoughSpaceError())).toBe(true);
});

test('a file name does not mean a full disk', () => {
  const error = new Error('Cannot decode Out of space.jpg');

  expect(isDiskFullError(error)).toBe(false);
});
