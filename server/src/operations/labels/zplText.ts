import {sumBy} from '@tramo/domain';
import anyAscii from 'any-ascii';

/** Keeps the Latin-1 letters, which font 0 has on every printer, and transliterates the others. */
function transliterateText(text: string): string {
  return text
    .normalize()
    .replace(/[^ -ÿ€]/gu, character => anyAscii(character))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns a generous estimate of the width of `text` in font 0, per unit of font size. */
function estimateWidth(text: string): number {
  return sumBy([...text], character => {
    if (/[a-ln-vx-z\d ,.:]/.test(character)) {
      return 0.5;
    }
    return /[MWmwÆæ@%+<=>©®¼-¾-]/.test(character) ? 0.92 : 0.62;
  });
}

/** Breaks at spaces, and inside a word that is wider than a line. ZPL's own `^FB` prints excess text over its last line. */
export function wrapText(
  text: string,
  fontSize: number,
  width: number,
): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const character of transliterateText(text)) {
    line += character;
    lineWidth += estimateWidth(character);
    if (lineWidth * fontSize > width) {
      const breakIndex = line.includes(' ')
        ? line.lastIndexOf(' ')
        : line.length - 1;
      lines.push(line.slice(0, breakIndex));
      line = line.slice(breakIndex).trimStart();
      lineWidth = estimateWidth(line);
    }
  }
  return line ? [...lines, line] : lines;
}

/** Returns field data in which `^`, `~`, the escape character `_` and all non-ASCII text are UTF-8 bytes in hexadecimal. */
export function encodeFieldData(text: string): string {
  const escapedText = text.replace(/[^A-Za-z\d .,:-]/gu, character =>
    Buffer.from(character).toString('hex').toUpperCase().replace(/../g, '_$&'),
  );
  return `^FH^FD${escapedText}`;
}
