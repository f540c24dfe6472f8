import {createRequire} from 'node:module';
import anyAscii from 'any-ascii';
import {openSync, type Font} from 'fontkit';

/** The files of the Roboto that pdfmake ships. Its styles have the same letters. */
export const PDF_FONTS = createRequire(import.meta.url)(
  'pdfmake/fonts/Roboto',
) as {
  Roboto: Record<'normal' | 'bold' | 'italics' | 'bolditalics', string>;
};

const REGULAR_FONT = openSync(PDF_FONTS.Roboto.normal) as Font;

/** Transliterates the characters that the font would print as empty boxes, and keeps the others. */
export function getPrintableText(text: string): string {
  return text
    .normalize()
    .replace(/\P{ASCII}/gu, character =>
      REGULAR_FONT.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)
        ? character
        : anyAscii(character),
    );
}
