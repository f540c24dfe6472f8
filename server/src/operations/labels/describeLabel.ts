import {
  formatInUnit,
  formatMoney,
  getAmountDue,
  SYSTEM_UNITS,
  type Box,
  type Company,
  type Shipment,
} from '@tramo/domain';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';

const LABEL_TEXT = {
  en: {
    noZone: 'No zone',
    pickup: 'Pickup',
    box: 'Box',
    of: 'of',
    from: 'After',
    until: 'Before',
    collect: 'Collect',
  },
  es: {
    noZone: 'Sin zona',
    pickup: 'Recogida',
    box: 'Caja',
    of: 'de',
    from: 'Desde',
    until: 'Hasta',
    collect: 'Cobrar',
  },
};
type LabelText = (typeof LABEL_TEXT)['en'];

export type LabelSettings = Pick<
  Company,
  'locale' | 'country' | 'currency' | 'unitSystem'
>;

export interface Label {
  box: Box;
  shipment: Shipment;
}

/** What a label says, in every output format. */
export interface LabelContent {
  zone: string;
  terms: string;
  recipientName: string;
  address: string;
  boxOfTotal: string;
  weight: string;
  clientName: string;
  trackingCode: string;
  barcode: string;
}

function describeWindow(
  {windowStart, windowEnd}: Shipment,
  text: LabelText,
): string | null {
  if (windowStart) {
    return windowEnd
      ? `${windowStart}–${windowEnd}`
      : `${text.from} ${windowStart}`;
  }
  return windowEnd && `${text.until} ${windowEnd}`;
}

/** Returns the window and the amount to collect, or '' for a shipment with neither. */
function describeTerms(
  shipment: Shipment,
  {locale, country, currency}: LabelSettings,
): string {
  const text = LABEL_TEXT[locale];
  const amountDue = getAmountDue(shipment);
  return [
    describeWindow(shipment, text),
    amountDue &&
      `${text.collect} ${formatMoney(amountDue, shipment.collectCurrency ?? currency, getLocaleTag(locale, country))}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeLabel(
  {box, shipment}: Label,
  settings: LabelSettings,
): LabelContent {
  const {locale, country, unitSystem} = settings;
  const {type, zoneName, addressText, postalCode} = shipment;
  const text = LABEL_TEXT[locale];
  return {
    zone: type === 'pickup' ? text.pickup : (zoneName ?? text.noZone),
    terms: describeTerms(shipment, settings),
    recipientName: shipment.recipientName,
    address: addressText.includes(postalCode)
      ? addressText
      : `${addressText} ${postalCode}`,
    boxOfTotal: `${text.box} ${box.number} ${text.of} ${shipment.boxCount}`,
    weight: formatInUnit(
      shipment.weightLb,
      SYSTEM_UNITS[unitSystem].weightLb,
      getLocaleTag(locale, country),
    ),
    clientName: shipment.clientName,
    trackingCode: shipment.trackingCode,
    barcode: box.barcode,
  };
}
