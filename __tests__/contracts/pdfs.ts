import {expect} from 'expect';

import type {Device} from '@/services/capabilities/device';

import {createTestPdf} from '../support/testPdfs';
import type {Contract} from './contract';
import {listMarkedCorners, openResult, writeContent} from './images';

type Subject = Pick<Device, 'pdfs' | 'files' | 'createId'>;

const PAGES = [
  [400, 300],
  [200, 100, 90],
];

async function writePdf(subject: Subject, userPassword?: string) {
  return writeContent(subject, await createTestPdf(PAGES, userPassword));
}

async function renderPage(subject: Subject, pageIndex: number) {
  const uri = await writePdf(subject);
  const options = {longEdge: 800, quality: 0.9};
  return openResult(
    subject,
    await subject.pdfs.renderPage(uri, pageIndex, options),
  );
}

export const pdfsContract: Contract<Subject> = {
  async 'countPages counts the pages'(subject) {
    expect(await subject.pdfs.countPages(await writePdf(subject))).toBe(2);
  },

  async 'a page size is in points, after rotation'(subject) {
    const size = await subject.pdfs.getPageSize(await writePdf(subject), 1);
    expect(size).toEqual({width: 100, height: 200});
  },

  async 'a page is enlarged to longEdge'(subject) {
    const {jpeg} = await renderPage(subject, 0);
    expect(await jpeg.metadata()).toMatchObject({width: 800, height: 600});
  },

  async 'a rotated page is rendered upright on white'(subject) {
    const {jpeg} = await renderPage(subject, 1);
    expect(await listMarkedCorners(jpeg)).toEqual(['top right']);
  },

  async 'a pageIndex past the last page is rejected'(subject) {
    await expect(renderPage(subject, 2)).rejects.toBeDefined();
  },

  async 'a PDF with a password is rejected as locked'(subject) {
    const uri = await writePdf(subject, 'secret');
    await expect(subject.pdfs.countPages(uri)).rejects.toThrow('is locked');
  },

  async 'a truncated PDF is rejected as damaged'(subject) {
    const content = (await createTestPdf()).slice(0, 100);
    const uri = await writeContent(subject, content);
    await expect(subject.pdfs.countPages(uri)).rejects.toThrow('is damaged');
  },
};
