import {memoize} from '../../common/memoize.ts';
import {getPriceList, type PartyPriceLists} from '../ledger.ts';
import {getPriceNumber, listWork, type LedgerEntry} from './ledgerEntry.ts';
import {getDayPrices, priceWork, type PricedWork} from './priceWork.ts';
import {listUnitChanges, type UnitChange} from './sharedUnits.ts';

/** A party's date. No charge spans two, so each is priced on its own. */
export interface WorkDayKey {
  partyId: string;
  date: string;
}

export interface PricedDay<Entry = LedgerEntry> extends WorkDayKey {
  entries: Entry[];
  work: PricedWork[];
  unitChanges: UnitChange[];
}

/** `entries` are all those of the day, settled or not, oldest first. */
export function priceDay<Entry extends LedgerEntry>(
  {partyId, date}: WorkDayKey,
  entries: Entry[],
  priceLists: PartyPriceLists,
): PricedDay<Entry> {
  const getPrices = memoize((priceNumber: string | null) =>
    getDayPrices(getPriceList(priceLists, priceNumber), date),
  );
  const work = listWork(entries).map(item =>
    priceWork(item, getPrices(getPriceNumber(item.entry))),
  );
  return {partyId, date, entries, work, unitChanges: listUnitChanges(work)};
}
