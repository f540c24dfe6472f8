import {DATE_ORDERS, dateSchema, foldText, type DateOrder} from '@tramo/domain';

const MONTH_NAMES = [
  'jan|ene',
  'feb',
  'mar',
  'apr|abr',
  'may',
  'jun',
  'jul',
  'aug|ago',
  'sep|set',
  'oct',
  'nov',
  'dec|dic',
].map(names => new RegExp(`^(${names})`));
/** "Mar" is a weekday only before a date that starts with its day, as in "mar 22 dic 2027". */
const WEEKDAY =
  /^((mon|tue|wed|thu|fri|sat|sun|lun|martes|mie|jue|vie|sab|dom)[a-z]*\.?,? |mar\.?,? (?=\d+([-/]| [a-z])))/;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?!\d)/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th| de)?[-/ ]?(?<month>[a-z]{3,10})\.?,?(?: del?)?[-/ ]?(?<year>\d{4}|\d\d)(?![\d:])/,
  /^(?<month>[a-z]{3,10})\.?[- ](?<day>\d{1,2})(?:st|nd|rd|th)?,?[- ](?<year>\d{4})(?!\d)/,
];
const PATTERNS_BY_ORDER: Record<DateOrder, RegExp> = {
  dmy: /^(?<day>\d{1,2})([-/.])(?<month>\d{1,2})\2(?<year>\d{4}|\d\d)(?!\d)/,
  mdy: /^(?<month>\d{1,2})([-/.])(?<day>\d{1,2})\2(?<year>\d{4}|\d\d)(?!\d)/,
};
/** A spreadsheet's day count for the years 2009 to 2064, as shown by a cell that lost its format. */
const SERIAL_DATE = /^[45]\d{4}$/;

interface DateReading {
  /** `YYYY-MM-DD` */
  date: string;
  /** Absent when the text leaves no choice of order. */
  order?: DateOrder;
  /** What follows the date, such as a time. */
  remainder: string;
}

function readDate(
  text: string,
  pattern: RegExp,
  order?: DateOrder,
): DateReading[] {
  const match = pattern.exec(text);
  if (!match?.groups) {
    return [];
  }
  const {year = '', month = '', day = ''} = match.groups;
  const monthNumber =
    Number(month) || MONTH_NAMES.findIndex(name => name.test(month)) + 1;
  const date = [
    year.padStart(4, '20'),
    String(monthNumber).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
  return dateSchema.safeParse(date).success
    ? [{date, order, remainder: text.slice(match[0].length)}]
    : [];
}

/** Returns each valid reading of the date that starts `text`: two for `03/04/2027`. */
export function listDateReadings(text: string): DateReading[] {
  if (SERIAL_DATE.test(text)) {
    const date = new Date(Date.UTC(1899, 11, 30 + Number(text)));
    return [{date: date.toISOString().slice(0, 10), remainder: ''}];
  }
  const dateText = foldText(text).replace(WEEKDAY, '');
  return [
    ...DATE_PATTERNS.flatMap(pattern => readDate(dateText, pattern)),
    ...DATE_ORDERS.flatMap(order =>
      readDate(dateText, PATTERNS_BY_ORDER[order], order),
    ),
  ];
}

export function isAmbiguousDate(text: string): boolean {
  return new Set(listDateReadings(text).map(({date}) => date)).size > 1;
}

/** Returns the order that the unambiguous dates among `texts` agree on. */
export function detectDateOrder(texts: string[]): DateOrder | undefined {
  const orders = new Set(
    texts
      .map(listDateReadings)
      .flatMap(([first, second]) => (second ? [] : (first?.order ?? []))),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Returns `YYYY-MM-DD`, or `text` itself when it has no single reading. */
export function parseDate(text: string, order?: DateOrder): string {
  const readings = listDateReadings(text);
  const isCertain = readings.every(({date}) => date === readings[0]?.date);
  return (
    readings.find(reading => isCertain || reading.order === order)?.date ?? text
  );
}
