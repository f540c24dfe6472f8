import {COLUMN_FIELDS, getComparisonKey, type ColumnField} from '@tramo/domain';
import {hasUnits, listUnitNames} from './units.ts';

/** The headers in use for each field, from the most to the least preferred. */
const HEADER_NAMES: Record<ColumnField, string> = {
  trackingCode: `tracking code, tracking number, tracking no, tracking num, tracking id, tracking, número de guía,
    número guía, no de guía, no guía, n° de guía, n° guía, nro guía, núm guía, guía, número de rastreo,
    código de rastreo, rastreo, número de seguimiento, código de seguimiento, seguimiento, waybill, awb, barcode,
    código de barras, n° documento, no documento, order number, order no, order id, order, número de pedido,
    n° pedido, pedido, número de orden, reference, referencia`,
  recipientName: `recipient name, recipient, deliver to, ship to, consignee, destinatario, consignatario,
    contact name, nombre contacto, nombre de contacto, persona de contacto, full name, nombre completo,
    nombre y apellidos, first name, name, nombre, nombres`,
  lastName: 'last name, surname, apellidos, apellido',
  phone: `phone, phone number, phone no, phone 1, telephone, teléfono, teléfono 1, número de teléfono, tel,
    mobile, mobile phone, cell phone, celular, móvil`,
  addressText: `address text, address line 1, address 1, street 1, line 1, dirección 1, dirección línea 1, address,
    street address, full address, dirección, dirección completa, dirección física, domicilio, calle y número, street, calle`,
  houseNumber:
    'house number, house no, street number, número exterior, núm ext, no ext, número de casa',
  addressDetail: `address line 2, address 2, street 2, line 2, dirección 2, dirección línea 2, address line 3,
    address 3, apartment, apt, suite, apt/suite, apartamento, apto, piso, número interior, edificio, condominio, barrio, colonia`,
  urbanization: 'urbanización, urbanization, urb',
  city: 'city, city/town, town, ciudad, municipio, pueblo, localidad, población',
  state:
    'state, state/province, province, state code, province code, provincia, estado',
  postalCode:
    'postal code, zip code, zip, zip/postal code, postcode, código postal, cód postal, cp',
  weightLb: `weight, total weight, gross weight, weight value, wt, peso, peso total, peso bruto, libras, pounds,
    lbs, lb, kilos, kg`,
  weightUnit:
    'weight unit, weight units, weight uom, unidad de peso, unidad peso',
  volumeFt3:
    'volume, total volume, volumen, volumen total, vol, pies cúbicos, cubic feet, ft3, cu ft, m3, cbm',
  boxCount: `box count, boxes, number of boxes, no of boxes, total boxes, packages, package count, number of packages,
    no of packages, total packages, parcels, cartons, cajas, número de cajas, cantidad de cajas, bultos,
    número de bultos, n° bultos, n° de bultos, cantidad de bultos, paquetes, pieces, pcs, piezas`,
  notes:
    'notes, note, instructions, special instructions, comments, notas, nota, observaciones, instrucciones, comentarios',
  type: 'type, shipment type, stop type, tipo',
  lat: 'lat, latitude, latitud',
  lng: 'lng, lon, long, longitude, longitud',
  barcodes: 'barcodes, box barcodes, códigos de barras',
  instruction: 'instruction, instrucción',
  zone: 'zone, zone name, zona',
};

const SHIPPING_QUALIFIER =
  /^(shipping|shipto|ship|delivery|deliverto|recipient|consignee|destination|to)|(del?)?(entrega|envio|destinatario|destino)$/;
/** Includes the keys under which JSON files nest their values. */
const NEUTRAL_QUALIFIER =
  /^(address|direccion|location|coordinates|customer|contact|package)|(del?)?(cliente|contacto)$/;
const BRACKETED_REMARK = /\([^()]*\)$/;
const MAX_HEADER_LENGTH = 100;

/** Exceeds the length of every list of names, so that any shipping column outranks the unqualified ones. */
const SHIPPING_PRIORITY = 100;

export interface HeaderMatch {
  field: ColumnField;
  /** Among the columns of one field, the highest is selected. */
  priority: number;
  unitName?: string;
}

function listMatches(field: ColumnField): [string, HeaderMatch][] {
  const unitNames = hasUnits(field) ? listUnitNames(field) : [];
  return HEADER_NAMES[field].split(',').flatMap((name, index) => {
    const key = getComparisonKey(name);
    const match = {field, priority: -index};
    const matchesWithUnit = unitNames.flatMap(unitName =>
      ['', 'in', 'en'].map((preposition): [string, HeaderMatch] => [
        key + preposition + unitName,
        {...match, unitName},
      ]),
    );
    return [[key, match], ...matchesWithUnit];
  });
}

const MATCHES_BY_KEY = new Map(COLUMN_FIELDS.flatMap(listMatches));

function matchKey(key: string): HeaderMatch | undefined {
  return (
    MATCHES_BY_KEY.get(key) ??
    MATCHES_BY_KEY.get(key.replace(NEUTRAL_QUALIFIER, ''))
  );
}

function matchQualifiedName(name: string): HeaderMatch | undefined {
  const key = getComparisonKey(name);
  const shippingMatch =
    SHIPPING_QUALIFIER.test(key) &&
    matchKey(key.replace(SHIPPING_QUALIFIER, ''));
  if (!shippingMatch) {
    return matchKey(key);
  }
  // A "delivery order" is still an order number, which ranks below a tracking number.
  return shippingMatch.field === 'trackingCode'
    ? shippingMatch
    : {...shippingMatch, priority: shippingMatch.priority + SHIPPING_PRIORITY};
}

/** A header with any other qualifier, such as billing or sender, has no match. */
export function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const match = matchQualifiedName(header);
  if (match) {
    return match;
  }
  // The remark of a weight or a volume can be a unit that has no conversion.
  const bareMatch = matchQualifiedName(header.replace(BRACKETED_REMARK, ''));
  return bareMatch && !hasUnits(bareMatch.field) ? bareMatch : undefined;
}
