import sharp from 'sharp';

import {toPath} from '../../support/nodeFiles';
import {limitEdge, readRgbaImage} from '../../support/nodeImages';
import {createNodePdfs} from '../../support/nodePdfs';
import {createImageRef, toBitmap} from '../packages/expo-image-manipulator';
import {createCodedError, sandboxFiles} from '../phoneState';

const pdfs = createNodePdfs(sandboxFiles);

function rethrowWithCode(error) {
  const {reason} = error;
  throw reason ? createCodedError(`ERR_PDF_${reason.toUpperCase()}`) : error;
}

export default {
  decode: jest.fn(async (uri: string, maxEdge: number) => {
    const image = sharp(toPath(uri))
      .autoOrient()
      .flatten({background: 'white'});
    return createImageRef(await toBitmap(limitEdge(image, maxEdge)));
  }),
  copyPixels: async ({bitmap}) => (await readRgbaImage(sharp(bitmap))).data,
  countPdfPages: uri => pdfs.countPages(uri).catch(rethrowWithCode),
  getPdfPageSize: (uri, pageIndex) =>
    pdfs.getPageSize(uri, pageIndex).catch(rethrowWithCode),
  async renderPdfPage(uri, pageIndex, longEdge) {
    const page = await pdfs
      .renderPage(uri, pageIndex, {longEdge, quality: 1})
      .catch(rethrowWithCode);
    const bitmap = await toBitmap(sharp(toPath(page.uri)));
    await sandboxFiles.remove(page.uri);
    return createImageRef(bitmap);
  },
};
