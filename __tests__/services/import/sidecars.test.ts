import {REASONS} from '@/services/intake/import/outcomes';

import {createMarkerJpeg, createXmp} from '../../support/importFixtures';
import {
  importTestFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {openTestServices} from '../../support/testServices';

const SIDECAR = createXmp({'dc:title': 'Säynätsalo', 'dc:subject': ['new']});
const EMBEDDED_XMP = createXmp({'dc:title': 'Old', 'dc:subject': ['old']});

async function writePair(sidecar, sidecarName = 'café.xmp') {
  const photo = await createMarkerJpeg(0, EMBEDDED_XMP);
  return writeTestFiles({[sidecarName]: sidecar, 'café.jpg': photo});
}

async function importPair(sidecar, sidecarName?: string) {
  const paths = await writePair(sidecar, sidecarName);
  const [item] = await importTestFiles(await openTestServices(), paths);
  return item;
}

test.each(['café.xmp', 'café.jpg.xmp', 'CAFÉ.XMP'.normalize('NFD')])(
  'the sidecar %s overrides the embedded title',
  async name => {
    expect((await importPair(SIDECAR, name)).title).toBe('Säynätsalo');
  },
);

test('sidecar keywords add to the embedded ones', async () => {
  const {tags} = await importPair(SIDECAR);
  expect(tags.map(tag => tag.value)).toEqual(['new', 'old']);
});

test('a sidecar saved on Windows reads like a clean one', async () => {
  const text = `\ufeff\n<?xml version="1.0"?>\n${SIDECAR}\n\n`;
  const item = await importPair(text.replaceAll('\n', '\r\n'));
  expect(item.title).toBe('Säynätsalo');
});

test('a sidecar in UTF-16 reads like a clean one', async () => {
  const item = await importPair(Buffer.from(`\ufeff${SIDECAR}`, 'utf16le'));
  expect(item.title).toBe('Säynätsalo');
});

test('a sidecar of 2.7 MB is read', async () => {
  expect((await importPair(SIDECAR.padEnd(2.7e6))).title).toBe('Säynätsalo');
});

test('a sidecar over 8 MB is refused for its size', async () => {
  const paths = await writePair(SIDECAR.padEnd(9e6));
  const {outcomes} = await runTestImport(await openTestServices(), paths);
  expect(outcomes[0].reason).toBe(REASONS.sidecarTooLarge);
});

test.each([
  ['empty', ''],
  ['truncated', SIDECAR.slice(0, -40)],
  ['not XMP', '<html></html>'],
  ['Latin-1', Buffer.from(SIDECAR, 'latin1')],
])('a sidecar that is %s fails its photo by name', async (_name, sidecar) => {
  const paths = await writePair(sidecar);
  const {outcomes} = await runTestImport(await openTestServices(), paths);
  expect(outcomes).toEqual([
    {name: 'café.jpg', status: 'failed', reason: REASONS.malformedSidecar},
  ]);
});

test.each([
  ['two sidecars', {'b/1.xmp': SIDECAR}],
  ['one sidecar', {}],
])(
  'two photos of one name with %s are not guessed at',
  async (_name, extraFiles) => {
    const paths = writeTestFiles({
      'a/1.jpg': await createMarkerJpeg(1),
      'a/1.xmp': EMBEDDED_XMP,
      'b/1.jpg': await createMarkerJpeg(2),
      ...extraFiles,
    });
    const {outcomes} = await runTestImport(await openTestServices(), paths);
    const reason = expect.stringContaining('same name');
    const expected = {name: '1.jpg', status: 'failed', reason};
    expect(outcomes).toEqual([expected, expected]);
  },
);

test('a sidecar without its photo is skipped by name', async () => {
  const paths = writeTestFiles({'b.xmp': SIDECAR});
  const {outcomes} = await runTestImport(await openTestServices(), paths);
  expect(outcomes).toEqual([
    {name: 'b.xmp', status: 'skipped', reason: REASONS.unpairedSidecar},
  ]);
});
