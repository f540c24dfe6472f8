import {formatCell, type ExclusionReason} from '@tramo/domain';
import {findAddressCountry, isForeignCountry} from './countries.ts';
import type {ColumnCells} from './readColumns.ts';
import {findStatusExclusion, parseFlag} from './valueWords.ts';

/** Returns the file's own reason not to ship a row. */
export function detectExclusion(
  cells: ColumnCells,
  homeCountry: string,
): ExclusionReason | undefined {
  const canceledFlag = formatCell(cells.canceledFlag);
  // The cell holds a yes, or the date of the cancellation.
  if (canceledFlag && (parseFlag(canceledFlag) ?? /[1-9]/.test(canceledFlag))) {
    return 'canceled';
  }
  const statusExclusion = formatCell(cells.status)
    .split('\n')
    .map(findStatusExclusion)
    .find(Boolean);
  const country =
    formatCell(cells.country) ||
    findAddressCountry(formatCell(cells.addressText));
  return (
    statusExclusion ??
    (country && isForeignCountry(country, homeCountry) ? 'foreign' : undefined)
  );
}
