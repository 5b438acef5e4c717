import fc from 'fast-check';

import {parseFileNameDate} from '@/services/intake/import/fileNameDate';

const NOW_MS = Date.UTC(2026, 4, 14);
const parseName = name => parseFileNameDate(name, NOW_MS);

test.each([
  'Screenshot_20210309-181502.png',
  'Screenshot_2021-03-09-18-15-02-123_com.android.chrome.jpg',
  'Screenshot 2021-03-09 at 18.15.02.png',
  'Screen Shot 2021-03-09 at 6.15.02\u202fPM.png',
  'Screenshot 2021-03-09 181502.png',
  'Bildschirmfoto 2021-03-09 um 18.15.02.png',
  '스크린샷 2021-03-09 오후 6.15.02.png',
  'WhatsApp Image 2021-03-09 at 18.15.02 (1).jpeg',
  'photo_2021-03-09_18-15-02.jpg',
  'signal-2021-03-09-181502.jpg',
  '2021-03-09 18.15.02.jpg',
  'PXL_20210309_181502123.jpg',
  'IMG_20210309_181502.jpg',
  'IMG20210309181502.jpg',
  '20210309_181502.jpg',
  'DJI_20210309181502_0001_D.JPG',
  'QQ截图20210309181502.png',
  'Photo Mar 9 2021, 6 15 02 PM.jpg',
])('%s gives its date and time', name => {
  expect(parseName(name)).toEqual({
    capturedAt: '2021-03-09T18:15:02',
    hasTime: true,
  });
});

test.each([
  'IMG-20190412-WA0007.jpg',
  'VID-20190412-WA0001.mp4',
  'Site visit 2019-04-12.jpg',
  '20190412 site visit.jpg',
  'Copy of IMG-20190412-WA0007.jpg',
  'Scan 12 April 2019.jpg',
  '2019年4月12日.jpg',
  'site visit 20190412.jpg',
])('%s gives noon on its date', name => {
  expect(parseName(name)).toEqual({
    capturedAt: '2019-04-12T12:00:00',
    hasTime: false,
  });
});

test.each([
  '20190412101530123_n.jpg',
  '20190412101530.jpg',
  '52019041210_b.jpg',
  'FB_IMG_1555063200000.jpg',
  'pexels-photo-20190412.jpeg',
  '9f20190412ab.jpg',
  '20190412-1015-4c3d-9f00-aa11bb22cc33.jpg',
  'IMG_20190231_101530.jpg',
  'Masterplan 2040-01-01.jpg',
  'IMG_2019.jpg',
  '20190412_10150212345678_1234_n.jpg',
  '12-04-2019.jpg',
])('%s gives no date', name => {
  expect(parseName(name)).toBeUndefined();
});

test('a Japanese 12 AM is midnight', () => {
  expect(parseName('2022-10-05 午前12.03.11.png').capturedAt).toBe(
    '2022-10-05T00:03:11',
  );
});

test('no run of nine or more digits is a date', () => {
  const property = fc.property(
    fc.stringMatching(/^\d{0,6}20190412\d{1,12}$/),
    digits => {
      expect(parseName(`${digits}.jpg`)).toBeUndefined();
    },
  );
  fc.assert(property, {seed: 2});
});
