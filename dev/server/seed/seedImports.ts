import {getElement, importEndpoints, type ImportBatch} from '@tramo/domain';
import {listGridAddresses, NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import type {SampleCompany} from './seedCompany.ts';

export type Order = [code: string, recipientName: string, boxCount: number];

const ORDERS: Order[] = [
  ['#1001', 'Nilda Ferrer', 1],
  ['#1002', 'Omar Vélez', 2],
  ['#1003', 'Paula Iriarte', 1],
];
const CORRECTED_ORDERS: Order[] = [
  ['#1001', 'Nilda Ferrer', 1],
  ['#1002', 'Irma Soler', 3],
  ['#1004', 'Hugo Brito', 1],
];
const OTHER_SHOP_ORDERS: Order[] = [
  ['#1001', 'Tomás Arce', 1],
  ['#1002', 'Lucía Prado', 1],
];

export function buildOrdersCsv(
  neighborhoodIndex: number,
  orders: Order[],
): string {
  const addresses = listGridAddresses(
    getElement(NEIGHBORHOODS, neighborhoodIndex),
  );
  const lines = orders.map((order, index) => {
    const {houseNumber, street, postalCode} = getElement(addresses, index);
    return [
      ...order,
      `"${houseNumber} ${street}, San Juan"`,
      postalCode,
    ].join();
  });
  return [
    'trackingCode,recipientName,boxCount,addressText,postalCode',
    ...lines,
  ].join('\n');
}

function uploadOrders(
  {clients, getApi}: SampleCompany,
  clientIndex: number,
  fileName: string,
  orders: Order[],
): Promise<ImportBatch> {
  return getApi('dispatcher').request(importEndpoints.create, {
    body: {clientId: getElement(clients, clientIndex).id},
    file: {
      name: fileName,
      bytes: Buffer.from(buildOrdersCsv(clientIndex, orders)),
    },
  });
}

/** Seeds a saved import, a review of its corrected copy, and a review of another shop's same order numbers. */
export async function seedImports(company: SampleCompany): Promise<void> {
  const {id} = await uploadOrders(company, 0, 'pedidos.csv', ORDERS);
  await company
    .getApi('dispatcher')
    .request(importEndpoints.save, {params: {id}, body: {}});
  await uploadOrders(company, 0, 'pedidos-corregidos.csv', CORRECTED_ORDERS);
  await uploadOrders(company, 2, 'tienda-en-linea.csv', OTHER_SHOP_ORDERS);
}
