import fc from 'fast-check';

import {createNameAllocator, slugifyFileName} from '@/utils/fileNames';

test.each([
  ['Siza, Serralves', 'siza-serralves'],
  ['../a/b', 'a-b'],
  ['Łódź', 'lodz'],
  ['安藤忠雄', '安藤忠雄'],
  ['A&B <x>', 'a-b-x'],
  ['St Paul’s', 'st-pauls'],
  ['?*:', ''],
])('%s becomes the slug "%s"', (text, expected) => {
  expect(slugifyFileName(text)).toBe(expected);
});

test('a slug of any text is short and has no reserved character', () => {
  const text = fc.string({unit: 'binary', maxLength: 300, size: 'max'});
  fc.assert(
    fc.property(text, value => {
      const slug = slugifyFileName(value);
      expect(slug).not.toMatch(/[\\/:*?"<>|.%\s\p{C}]/u);
      expect(Buffer.byteLength(slug)).toBeLessThanOrEqual(224);
    }),
    {seed: 7},
  );
});

test('a repeated name gets the next free number', () => {
  const allocateName = createNameAllocator(['Stair', 'stair-3']);
  expect([allocateName('stair'), allocateName('stair')]).toEqual([
    'stair-2',
    'stair-4',
  ]);
});
