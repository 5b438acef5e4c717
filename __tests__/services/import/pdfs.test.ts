import {REASONS} from '@/services/intake/import/outcomes';

import {
  importTestFiles,
  runTestImport,
  writeTestFiles,
} from '../../support/importTestFiles';
import {createNodePdfs} from '../../support/nodePdfs';
import {createTestPdf} from '../../support/testPdfs';
import {openTestServices} from '../../support/testServices';

const A3_POINTS = [1190.55, 841.89];

let services;
beforeEach(async () => {
  services = await openTestServices();
  services.device.pdfs = createNodePdfs(services.archive.files);
});

test('a chosen page becomes a Graphic of 300 ppi, with its file and page as Source', async () => {
  const paths = writeTestFiles({
    'plans.pdf': await createTestPdf([[400, 300], A3_POINTS]),
  });
  expect(
    await importTestFiles(services, paths, {choosePages: async () => [1]}),
  ).toMatchObject([
    {type: 'graphic', width: 4961, sourceText: 'plans.pdf, page 2'},
  ]);
});

test('skipping all asks about no further PDF', async () => {
  const pdf = await createTestPdf();
  const choosePages = jest.fn(async () => null);
  await runTestImport(services, writeTestFiles({'a.pdf': pdf, 'b.pdf': pdf}), {
    choosePages,
  });
  expect(choosePages).toHaveBeenCalledTimes(1);
});

test.each([
  ['locked', () => createTestPdf(undefined, 'secret'), REASONS.lockedPdf],
  ['damaged', () => '%PDF-1.7\n', REASONS.damagedPdf],
])('a %s PDF is refused by name', async (_name, createContent, reason) => {
  const {outcomes} = await runTestImport(
    services,
    writeTestFiles({'a.pdf': await createContent()}),
  );
  expect(outcomes).toEqual([{name: 'a.pdf', status: 'failed', reason}]);
});
