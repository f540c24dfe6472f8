import {PDFiumLibrary} from '@hyzyla/pdfium';

// PDF.js is no alternative: its polyfills slow down JSON and arrays in the whole test process.
const pdfium = await PDFiumLibrary.init();

async function readPdf(bytes, readDocument) {
  const document = await pdfium.loadDocument(new Uint8Array(bytes));
  try {
    return await readDocument(document);
  } finally {
    document.destroy();
  }
}

/** Returns the text of one page, with single spaces between words. */
export function extractPdfText(bytes, pageNumber = 1) {
  return readPdf(bytes, document =>
    document
      .getPage(pageNumber - 1)
      .getText()
      .replace(/\s+/g, ' '),
  );
}

/** Returns each page as a bitmap with four bytes a pixel. */
export function rasterizePdf(bytes, scale) {
  return readPdf(bytes, document =>
    Promise.all([...document.pages()].map(page => page.render({scale}))),
  );
}
