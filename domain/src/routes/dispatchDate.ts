import type {RouteSummary} from './route.ts';
import type {Dispatch} from './routeEndpoints.ts';

/** Work is billed and paid on its route's date, so a leftover draft moves to the day that it departs. */
export function getDispatchDate(
  {date}: Pick<RouteSummary, 'date'>,
  {keepDate}: Dispatch,
  today: string,
): string {
  return date < today && !keepDate ? today : date;
}
