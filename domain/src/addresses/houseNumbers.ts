/** A17 has the prefix "a", 12-5 the prefix "12-", and 2B the suffix "b". Neighbors share a prefix. */
export interface HouseNumber {
  numberPrefix: string;
  numberValue: number;
  numberSuffix: string;
}

const HOUSE_NUMBER_PATTERN =
  /^([a-z]{1,2}|\d{1,4}-|\d[a-z]{1,2})?(\d{1,6})([a-z½]|bis)?$/;

/** Returns null for text that is no house number, such as "13th" or "s/n". */
export function parseHouseNumber(text: string): HouseNumber | null {
  const match = HOUSE_NUMBER_PATTERN.exec(
    text
      .toLowerCase()
      .replace(' 1/2', '½')
      .replace(/(?<!\d)[\s#-]+|[\s-]+(?!\d)/g, ''),
  );
  if (!match) {
    return null;
  }
  const [, numberPrefix = '', digits, numberSuffix = ''] = match;
  return {numberPrefix, numberValue: Number(digits), numberSuffix};
}
