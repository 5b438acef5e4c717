import {expect} from 'expect';
import {parse as parseFont} from 'opentype.js';
import sharp from 'sharp';

import type {Printer} from '@/services/capabilities/boards';
import type {ImageFile, Size} from '@/services/capabilities/media';
import type {FileStore} from '@/services/capabilities/storage';

import type {Contract} from './contract';

const HTML = '<!doctype html><p>Plate 1</p>';
const PIXEL_SIZE = {width: 1080, height: 1350};

export const printerContract: Contract<{printer: Printer; files: FileStore}> = {
  async 'readFonts returns Inter Regular and Medium'({printer}) {
    const {regular, medium} = await printer.readFonts();
    const names = [regular, medium].map(base64 =>
      parseFont(Buffer.from(base64, 'base64')).getEnglishName('postScriptName'),
    );
    expect(names).toEqual(['Inter-Regular', 'Inter-Medium']);
  },

  async 'printToPdf writes a PDF of the page size to the cache'({
    printer,
    files,
  }) {
    const uri = await printer.printToPdf(HTML, {width: 720, height: 360});
    const content = Buffer.from(await files.readBase64(uri), 'base64').toString(
      'latin1',
    );
    expect(uri.startsWith(files.cacheUri)).toBe(true);
    expect(content).toMatch(/^%PDF-/);
    expect(content).toMatch(/\/MediaBox \[ ?0 0 720 360 ?]/);
  },

  async 'printToPdf rejects HTML that Android would print blank'({printer}) {
    const html = 'x'.repeat(16_000_000);
    await expect(
      printer.printToPdf(html, {width: 720, height: 360}),
    ).rejects.toThrow('the limit is');
  },
};

type CaptureSubject = {
  files: FileStore;
  captureMountedView: (pixelSize: Size) => Promise<ImageFile>;
  captureMissingView: (pixelSize: Size) => Promise<ImageFile>;
};

export const captureViewContract: Contract<CaptureSubject> = {
  async 'writes a JPEG of exactly the pixel size'({files, captureMountedView}) {
    const {uri, ...size} = await captureMountedView(PIXEL_SIZE);
    const image = sharp(Buffer.from(await files.readBase64(uri), 'base64'));
    expect(size).toEqual(PIXEL_SIZE);
    expect(await image.metadata()).toMatchObject({
      format: 'jpeg',
      ...PIXEL_SIZE,
    });
  },

  async 'rejects for a view that is not mounted'({captureMissingView}) {
    await expect(captureMissingView(PIXEL_SIZE)).rejects.toThrow();
  },
};
