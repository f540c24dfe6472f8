import type {PrinterFailure} from './PrinterError';

const END_OF_TEXT = '\x03';
const LINES_PER_STATUS = 3;

export interface HostStatus {
  failure: PrinterFailure | null;
  hasPendingLabels: boolean;
}

/** The field indexes are those of `~HS` in the ZPL II Programming Guide. */
function parseHostStatus([
  firstLine = '',
  secondLine = '',
]: string[]): HostStatus {
  const firstFields = firstLine.split(',').map(Number);
  const secondFields = secondLine.split(',').map(Number);
  const {
    1: paperOut,
    2: paused,
    4: bufferedFormatCount,
    7: partialFormat,
  } = firstFields;
  const {
    2: headOpen,
    3: ribbonOut,
    4: usesRibbon,
    8: remainingLabelCount,
  } = secondFields;

  // A printer also pauses for each of the other failures, so `paused` comes last.
  const failureFlags: [PrinterFailure, number | undefined][] = [
    ['head_open', headOpen],
    ['paper_out', paperOut],
    ['ribbon_out', usesRibbon && ribbonOut],
    ['paused', paused],
  ];
  return {
    failure: failureFlags.find(([, flag]) => flag === 1)?.[0] ?? null,
    hasPendingLabels: [
      bufferedFormatCount,
      partialFormat,
      remainingLabelCount,
    ].some(value => value !== 0),
  };
}

/** Returns each complete response to `~HS` in the text that a printer has sent, oldest first. */
export function parseHostStatuses(text: string): HostStatus[] {
  const lines = text.split(END_OF_TEXT).slice(0, -1);
  return Array.from(
    {length: Math.floor(lines.length / LINES_PER_STATUS)},
    (_, index) =>
      parseHostStatus(
        lines.slice(index * LINES_PER_STATUS, (index + 1) * LINES_PER_STATUS),
      ),
  );
}
