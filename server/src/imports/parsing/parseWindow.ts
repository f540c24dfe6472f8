import {foldText} from '@tramo/domain';
import {listDateReadings} from './parseDate.ts';

const MAX_WINDOW_LENGTH = 80;
const HALF_DAY_MINUTES = 12 * 60;
const LAST_MINUTE = 24 * 60 - 1;

const TIME =
  /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?|(?:h|hs|hrs?|horas)\.?)?$/;
const NOON = /(12 ?)?(noon|mediodia)|12(:00)? ?(md|m)\b\.?/;
const FILLER_WORDS = /\b(from|between|entre|de|del|las?|el)\b ?/g;
const RANGE_SEPARATOR = / ?[-–—~/] ?| (?:to|and|until|y|hasta|al|a(?! ?m\b)) /;
const END_ONLY = /^(?:before|by|until|antes|hasta) (.*)/;
const START_ONLY = /^(?:after|from|despues|desde|a partir) (.*)/;
const NO_WINDOW =
  /^(any ?time|all day|asap|todo el dia|cualquier hora(rio)?|sin horario|indistinto|abierto)$/;

/** Each bound is `HH:MM`, blank, or the text that could not be read. */
interface WindowCells {
  windowStart: string;
  windowEnd: string;
}

interface ClockTime {
  minutes: number;
  hasMeridiem: boolean;
  /** Could be a time of the afternoon, as "2" and "2:30" can and "02:30" cannot. */
  lacksMeridiem: boolean;
}

function removeDate(text: string): string {
  return (
    listDateReadings(text)[0]?.remainder.replace(/^[t, ]+/, '') ??
    foldText(text)
  );
}

function parseTime(text: string): ClockTime | undefined {
  const match = TIME.exec(
    text.replace(NOON, '12pm').replace(FILLER_WORDS, '').trim(),
  );
  const [, hourText = '', minuteText = '0', meridiem] = match ?? [];
  const hour = Number(hourText);
  if (!match || hour > 24 || (meridiem === 'a' && hour > 12)) {
    return undefined;
  }
  const dayHour = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return {
    minutes: Math.min(dayHour * 60 + Number(minuteText), LAST_MINUTE),
    hasMeridiem: meridiem !== undefined,
    lacksMeridiem: !meridiem && hour < 12 && !hourText.startsWith('0'),
  };
}

/** Returns undefined for a bare 1 to 5 o'clock, which is more often meant as PM. */
function formatTime(
  time: ClockTime | undefined,
  isAfternoon: boolean,
): string | undefined {
  if (!time || (time.lacksMeridiem && !isAfternoon && time.minutes < 6 * 60)) {
    return undefined;
  }
  const minutes =
    time.minutes + (time.lacksMeridiem && isAfternoon ? HALF_DAY_MINUTES : 0);
  return [Math.floor(minutes / 60), minutes % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** One bound can decide the other's half of the day, as in "2-4 PM" and "9-5". */
function parseBounds(
  startText: string,
  endText: string,
): WindowCells | undefined {
  const start = parseTime(startText);
  const end = parseTime(endText);
  const duration = start && end ? end.minutes - start.minutes : 0;
  const isTwelveHourStart =
    start !== undefined && (start.hasMeridiem || start.minutes < 13 * 60);
  const windowStart =
    startText &&
    formatTime(start, Boolean(end?.hasMeridiem) && duration > HALF_DAY_MINUTES);
  const windowEnd =
    endText && formatTime(end, duration < 0 && isTwelveHourStart);
  return windowStart === undefined || windowEnd === undefined
    ? undefined
    : {windowStart, windowEnd};
}

/** Returns the texts of the two bounds, or undefined for a single time. */
function splitRange(text: string): [string, string] | undefined {
  const endOnlyText = END_ONLY.exec(text)?.[1];
  if (endOnlyText || NO_WINDOW.test(text)) {
    return ['', endOnlyText ?? ''];
  }
  const startOnlyText = START_ONLY.exec(text)?.[1];
  const rangeText = startOnlyText ?? text;
  const separator = RANGE_SEPARATOR.exec(rangeText);
  if (separator) {
    return [
      rangeText.slice(0, separator.index),
      removeDate(rangeText.slice(separator.index + separator[0].length)),
    ];
  }
  return startOnlyText ? [startOnlyText, ''] : undefined;
}

/** Reads two bounds, or a whole range in `startText`. A date before a time is skipped. */
export function parseWindow(startText: string, endText: string): WindowCells {
  const unreadCells = {
    windowStart: startText,
    windowEnd: endText === startText ? '' : endText,
  };
  const textLength = Math.max(startText.length, endText.length);
  if (textLength === 0 || textLength > MAX_WINDOW_LENGTH) {
    return unreadCells;
  }
  const start = removeDate(startText);
  return (
    parseBounds(...(splitRange(start) ?? [start, removeDate(endText)])) ??
    unreadCells
  );
}
