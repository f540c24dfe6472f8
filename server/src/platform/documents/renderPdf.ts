import pdfmake from 'pdfmake';
import type {TDocumentDefinitions} from 'pdfmake/interfaces.js';
import {getPrintableText, PDF_FONTS} from './pdfFonts.ts';

/** These hold no text, and are most of a document's size. */
const GRAPHICS_KEYS = ['canvas', 'image'];

/** Copies a part of a document with printable text, including what its header and footer functions return. */
function transliterateNode(node: unknown): unknown {
  if (typeof node === 'string') {
    return getPrintableText(node);
  }
  if (typeof node === 'function') {
    return (...args: unknown[]) =>
      transliterateNode(Reflect.apply(node, undefined, args));
  }
  if (Array.isArray(node)) {
    return node.map(transliterateNode);
  }
  if (node?.constructor !== Object) {
    return node;
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, value]) => [
      key,
      GRAPHICS_KEYS.includes(key) ? value : transliterateNode(value),
    ]),
  );
}

/** A document can load no URL, and no local file but its fonts. */
export function renderPdf(definition: TDocumentDefinitions): Promise<Buffer> {
  pdfmake.setFonts(PDF_FONTS);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path =>
    Object.values(PDF_FONTS.Roboto).includes(path),
  );
  return pdfmake
    .createPdf(transliterateNode(definition) as TDocumentDefinitions)
    .getBuffer();
}
