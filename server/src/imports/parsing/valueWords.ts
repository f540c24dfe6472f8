import {
  foldText,
  getComparisonKey,
  type ExclusionReason,
  type ShipmentType,
} from '@tramo/domain';

const DELIVERY_NAME =
  /^(d|delivery|deliver|dropoff|entrega|entregar|envio|reparto|despacho)$/;
const PICKUP_NAME =
  /^(p|pickup|collection|collect|recogida|recogido|recoger|recojo|recoleccion|retiro|retirar)$/;
const TRUE_WORD = /^(true|yes|y|x|1|si|s|verdadero)$/;
const FALSE_WORD = /^(false|no|n|0|falso)$/;

const CANCELED_STATUS =
  /cancel|anulad|\bvoid|^(wc-)?(failed|trash)$|^rechazad[oa]$/;
const REFUNDED_STATUS = /refund|reembolsad|reintegrad/;
/** An order that is partly refunded, or "not canceled", still ships. */
const LIMITING_WORD =
  /partial|parcial|\b(not?|sin|non)[-_ ]?(cancel|refund|reembols|anul)/;
const OTHER_STATUS =
  /\b(paid|unpaid|pending|processing|complete|fulfilled|unfulfilled|shipped|unshipped|delivered|awaiting|ready|hold|assigned|unassigned|pagad|pago|pendiente|proces|prepara|entregad|enviad|enviar|despach|list[oa]\b|confirmad|aprobad|recibid|abiert|cerrad|activ|etiqueta)|^(new|open|nuev[oa])$/;
/** A Spanish participle or phrase, such as "Facturado" or "Sin asignar", except for the states that look like one. */
const STATUS_FORM =
  /^(en|por|sin) |^(?!colorado|nevada|florida|granada|maldonado|merida|lerida|lleida|vichada)[a-z]+[ai]d[oa]$/;

export function parseType(text: string): ShipmentType | undefined {
  const key = getComparisonKey(text);
  if (DELIVERY_NAME.test(key)) {
    return 'delivery';
  }
  return PICKUP_NAME.test(key) ? 'pickup' : undefined;
}

export function parseFlag(text: string): boolean | undefined {
  const key = getComparisonKey(text);
  if (TRUE_WORD.test(key)) {
    return true;
  }
  return FALSE_WORD.test(key) ? false : undefined;
}

export function isOrderStatus(text: string): boolean {
  const status = foldText(text);
  return [CANCELED_STATUS, REFUNDED_STATUS, OTHER_STATUS, STATUS_FORM].some(
    pattern => pattern.test(status),
  );
}

export function findStatusExclusion(text: string): ExclusionReason | undefined {
  const status = foldText(text);
  if (LIMITING_WORD.test(status)) {
    return undefined;
  }
  if (CANCELED_STATUS.test(status)) {
    return 'canceled';
  }
  return REFUNDED_STATUS.test(status) ? 'refunded' : undefined;
}
