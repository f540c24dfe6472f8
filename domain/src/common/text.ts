import {MAX_NUMBER_LENGTH} from './numbers.ts';

/** Removes accents and letter case, for comparison and search. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Parses a number that cannot have digit grouping, such as a coordinate. Returns NaN for other text. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return normalizedText.length <= MAX_NUMBER_LENGTH &&
    /^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText)
    ? Number(normalizedText)
    : NaN;
}
