import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of one page, with single spaces between words. */
export async function extractPdfText(bytes, pageNumber = 1) {
  const document = await getDocument({data: new Uint8Array(bytes)}).promise;
  const {items} = await (await document.getPage(pageNumber)).getTextContent();
  return items
    .map(item => item.str)
    .join(' ')
    .replace(/\s+/g, ' ');
}
