import {getAddressKey, type Address} from '../shipments/getAddressKey.ts';
import {compareBuildings, type BuildingComparison} from './isSameBuilding.ts';
import {parseBuilding, type Building} from './parseBuilding.ts';

const NAME_AFFIX_LENGTH = 2;
const AREA_SUFFIX_LENGTH = 5;

export type RecipientAddress = Address & {recipientName?: string};

/** What a corrected or learned pin belongs to: a building or, without a house number, one recipient. */
export interface PinKey extends Building {
  /** Empty when there is a house number. */
  recipientKey: string;
}

export function getRecipientKey(recipientName: string): string {
  return getAddressKey({addressText: recipientName, postalCode: ''});
}

export function createPinKey(
  address: RecipientAddress,
  country: string,
): PinKey {
  const building = parseBuilding(address, country);
  return {
    recipientKey: building.houseNumber
      ? ''
      : getRecipientKey(address.recipientName ?? ''),
    ...building,
  };
}

/** The pin of an address with neither a house number nor a recipient stays with its shipment. */
export function isPinShareable({houseNumber, recipientKey}: PinKey): boolean {
  return houseNumber !== '' || recipientKey !== '';
}

export function comparePinKeys(
  first: PinKey,
  second: PinKey,
): BuildingComparison {
  return isPinShareable(first) && first.recipientKey === second.recipientKey
    ? compareBuildings(first, second)
    : 'different';
}

/**
 * Returns the terms under which a pin is indexed and searched. Keys that can match share one: a typo leaves unchanged either the
 * start or the end of the street's name, and a city ends the text even where no comma marks its start.
 */
export function listPinTerms(key: PinKey): string[] {
  const {houseNumber, recipientKey, streetName, postalCode, areas, text} = key;
  const areaSuffixes = (areas.length > 0 ? areas : [text]).map(area =>
    area.slice(-AREA_SUFFIX_LENGTH),
  );
  return [postalCode, ...areaSuffixes].filter(Boolean).flatMap(locality => {
    const prefix = `${houseNumber || recipientKey} ${locality}`;
    return [
      `${prefix} ${streetName.slice(0, NAME_AFFIX_LENGTH)}-`,
      `${prefix} -${streetName.slice(-NAME_AFFIX_LENGTH)}`,
    ];
  });
}

/** Groups the addresses that share a pin with the first of their group. */
export function groupByPin<Item extends RecipientAddress>(
  items: Item[],
  country: string,
): Item[][] {
  const groups: {key: PinKey; members: Item[]}[] = [];
  for (const item of items) {
    const key = createPinKey(item, country);
    const group = groups.find(
      other => comparePinKeys(other.key, key) === 'same',
    );
    if (group) {
      group.members.push(item);
    } else {
      groups.push({key, members: [item]});
    }
  }
  return groups.map(group => group.members);
}
