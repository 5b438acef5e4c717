/** A PDF with one empty page for each section of `html`, and at least one. */
export async function printEmptyPages(html: string, {width, height}) {
  const {PDFDocument} = await import('@cantoo/pdf-lib');
  const document = await PDFDocument.create();
  const sections = html.match(/<section>/g) ?? [''];
  sections.forEach(() => document.addPage([width, height]));
  return document.save({useObjectStreams: false});
}
