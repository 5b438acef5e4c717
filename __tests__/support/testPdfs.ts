import {degrees, PDFDocument, rgb} from '@cantoo/pdf-lib';

/**
 * Each page is `[width, height, rotation]`, with a red top-left quarter before
 * it is rotated. `userPassword` locks the file.
 */
export async function createTestPdf(pages = [[400, 300]], userPassword = '') {
  const pdf = await PDFDocument.create();
  for (const [width, height, rotation = 0] of pages) {
    const page = pdf.addPage([width, height]);
    page.drawRectangle({
      y: height / 2,
      width: width / 2,
      height: height / 2,
      color: rgb(1, 0, 0),
    });
    page.setRotation(degrees(rotation));
  }
  if (userPassword) pdf.encrypt({userPassword});
  return pdf.save();
}
