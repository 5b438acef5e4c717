import {isDiskFullError} from '@/utils/errors';

test.each([
  'ENOSPC: no space left on device, write',
  'database or disk is full',
  'The operation would cause the application to exceed its storage quota.',
])('"%s" as a cause means a full disk', message => {
  const error = new Error('copy failed', {cause: new Error(message)});

  expect(isDiskFullError(error)).toBe(true);
});

test('a file name that contains "quota" does not mean a full disk', () => {
  const error = new Error('Cannot decode quotation.jpg');

  expect(isDiskFullError(error)).toBe(false);
});
