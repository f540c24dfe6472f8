import {createRequire} from 'node:module';
import pdfmake from 'pdfmake';
import type {TDocumentDefinitions} from 'pdfmake/interfaces.js';

/** Renders with the Roboto that pdfmake ships. A document can load no URL and no other local file. */
export function renderPdf(definition: TDocumentDefinitions): Promise<Buffer> {
  const fonts = createRequire(import.meta.url)('pdfmake/fonts/Roboto') as {
    Roboto: Record<string, string>;
  };
  pdfmake.setFonts(fonts);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(path =>
    Object.values(fonts.Roboto).includes(path),
  );
  return pdfmake.createPdf(definition).getBuffer();
}
