import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Returns the text of the first page, with single spaces between words. */
export async function extractPdfText(bytes) {
  const document = await getDocument({data: new Uint8Array(bytes)}).promise;
  const {items} = await (await document.getPage(1)).getTextContent();
  return items
    .map(item => item.str)
    .join(' ')
    .replace(/\s+/g, ' ');
}
