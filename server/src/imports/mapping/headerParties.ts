import {getComparisonKey} from '@tramo/domain';

/** Whose data a column holds. When a header names two parties, the earlier one applies. */
const PARTIES = [
  'billing',
  'origin',
  'destination',
  'buyer',
  'unstated',
] as const;
export type Party = (typeof PARTIES)[number];

/** The comparison keys that can qualify a header. The last list includes the keys under which JSON files nest values. */
const QUALIFIER_KEYS: Record<Party, string> = {
  billing:
    'billing billto bill soldto invoice payer facturacion factura facturara fiscal cobranza',
  origin: `sender shipper shipfrom from origin pickup return returns seller store warehouse depot remitente origen
    recogida recoleccion retiro devoluciones vendedor tienda almacen bodega`,
  destination: `shipping shipto ship delivery deliverto dropoff recipient receiver consignee destination stop entrega
    envio destinatario destino receptor deentrega deenvio deldestinatario dedestino postto`,
  buyer: 'buyer customer client comprador compradores cliente delcliente',
  unstated:
    'address direccion location coordinates contact contacto decontacto package paquete',
};

const MAX_LABEL_LENGTH = 200;

export const QUALIFIERS = PARTIES.flatMap(party =>
  QUALIFIER_KEYS[party].split(/\s+/).map(key => ({key, party})),
);

export function selectParty(parties: Party[]): Party {
  return PARTIES.find(party => parties.includes(party)) ?? 'unstated';
}

/** Returns the comparison key of each word, also of a camel-case name. */
export function splitWords(text: string): string[] {
  return text
    .split(/[^\p{L}\p{N}]+|(?<=\p{Ll})(?=\p{Lu})/u)
    .map(getComparisonKey)
    .filter(Boolean);
}

/** Returns the party that a word, or a pair of words, of `text` names. */
export function findParty(text: string): Party {
  const keys = splitWords(text.slice(0, MAX_LABEL_LENGTH)).flatMap(
    (word, index, words) => [word, word + (words[index + 1] ?? '')],
  );
  return selectParty(
    QUALIFIERS.filter(({key}) => keys.includes(key)).map(({party}) => party),
  );
}
