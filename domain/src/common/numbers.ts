export type DecimalSeparator = '.' | ',';

/** With an exponent below 100, it keeps every number finite. */
export const MAX_NUMBER_LENGTH = 100;

const NUMBER_PATTERNS = {
  '.': /^[-+]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, ]\d{3})+)(\.\d*)?(e[-+]?0?\d\d?)?$/i,
  ',': /^[-+]?(?=,?\d)(\d*|[1-9]\d{0,2}([. ]\d{3})+)(,\d*)?(e[-+]?0?\d\d?)?$/i,
};
const GROUP_SEPARATORS = {'.': /[, ]/g, ',': /[. ]/g};

/** Returns the decimal separators under which `text` is a well-formed number. */
export function listPossibleSeparators(text: string): DecimalSeparator[] {
  return (['.', ','] as const).filter(
    separator =>
      text.length <= MAX_NUMBER_LENGTH && NUMBER_PATTERNS[separator].test(text),
  );
}

/** Returns true for text such as `1,200`, whose separator can mark thousands or decimals. */
export function hasTwoReadings(text: string): boolean {
  return /[.,]/.test(text) && listPossibleSeparators(text).length > 1;
}

/** Returns both readings of ambiguous `text`, each spelled so that it has only one: `1234` and `1,2340`. */
export function listReadings(text: string): string[] {
  if (!hasTwoReadings(text)) {
    return [];
  }
  return [
    text.replace(/[.,]/, ''),
    text.endsWith('0') ? text.replace(/[.,]?0{1,3}$/, '') : `${text}0`,
  ];
}

/**
 * Returns `text` as a decimal string with a point and no digit grouping. Returns undefined for text
 * that is not a number, or that has two readings and no `knownSeparator`.
 */
export function parseNumberText(
  text: string,
  knownSeparator?: DecimalSeparator,
): string | undefined {
  const separator = hasTwoReadings(text)
    ? knownSeparator
    : listPossibleSeparators(text)[0];
  return (
    separator &&
    text
      .replace(GROUP_SEPARATORS[separator], '')
      .replace(',', '.')
      .replace(/\.$/, '')
      .replace(/^\./, '0.')
  );
}
