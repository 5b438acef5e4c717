import clamp from 'lodash/clamp';

import type {IncomingFile} from '@/services/capabilities/imports';
import type {PdfRenderer} from '@/services/capabilities/media';
import {enqueueDecode} from '@/services/pictures/decodeQueue';

import {describeFailure, REASONS} from '../outcomes';
import type {StagingArea} from '../stagingArea';
import type {Listing} from './listing';
import type {SourceFile} from './sourceFile';

// At 300 ppi, lettering of 2.5 mm is 30 pixels high. On an A0 it is still 15.
const PIXELS_PER_POINT = 300 / 72;
const MIN_LONG_EDGE = 2400;
const MAX_LONG_EDGE = 7000;
const QUALITY = 0.9;

/** `uri` is a local file. */
export type OpenPdf = {name: string; uri: string; pageCount: number};

/** Resolves to page indexes, or to null to skip every remaining PDF. */
export type PageChooser = (
  pdf: OpenPdf,
  remainingCount: number,
) => Promise<number[] | null>;

async function renderPage(pdfs: PdfRenderer, uri: string, pageIndex: number) {
  const {width, height} = await pdfs.getPageSize(uri, pageIndex);
  const longEdge = clamp(
    Math.round(Math.max(width, height) * PIXELS_PER_POINT),
    MIN_LONG_EDGE,
    MAX_LONG_EDGE,
  );
  return enqueueDecode(() =>
    pdfs.renderPage(uri, pageIndex, {longEdge, quality: QUALITY}),
  );
}

/** One page of `pdf`, which has been opened as `file`. */
function fromPdfPage(
  pdfs: PdfRenderer,
  pdf: SourceFile,
  file: IncomingFile,
  pageIndex: number,
): SourceFile {
  const name = `${pdf.name}, page ${pageIndex + 1}`;
  const link = pdf.fields?.sourceText;
  return {
    name,
    directoryPath: pdf.directoryPath,
    fields: {
      type: 'graphic',
      importedName: pdf.name,
      sourceText: link ? `${name}, ${link}` : name,
    },
    async open(staging) {
      const {uri} = await renderPage(pdfs, file.uri, pageIndex);
      staging.temporaryUris.add(uri);
      return {name, uri, modifiedAtMs: file.modifiedAtMs, isTemporary: true};
    },
  };
}

/** Asks for the pages of each of `sources` in turn. */
export async function listPdfPages(
  pdfs: PdfRenderer,
  sources: SourceFile[],
  staging: StagingArea,
  choosePages?: PageChooser,
): Promise<Listing> {
  const listing: Listing = {files: [], refusals: []};
  let isSkippingAll = false;

  async function listChosenPages(pdf: SourceFile, remainingCount: number) {
    if (isSkippingAll) return [];
    const file = await pdf.open(staging);
    const pageCount = await pdfs.countPages(file.uri);
    const pageIndexes = await choosePages?.(
      {name: pdf.name, uri: file.uri, pageCount},
      remainingCount,
    );
    isSkippingAll = pageIndexes === null;
    return (pageIndexes ?? []).map(index =>
      fromPdfPage(pdfs, pdf, file, index),
    );
  }

  for (const [index, pdf] of sources.entries()) {
    const {name} = pdf;
    try {
      const pages = await listChosenPages(pdf, sources.length - index - 1);
      listing.files.push(...pages);
      if (pages.length === 0)
        listing.refusals.push({
          name,
          status: 'skipped',
          reason: REASONS.noPages,
        });
    } catch (error) {
      listing.refusals.push({
        name,
        status: 'failed',
        reason: describeFailure(error),
      });
    }
  }
  return listing;
}
