import {getElement, importEndpoints, type ImportBatch} from '@tramo/domain';
import {listGridAddresses, NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import type {SampleCompany} from './seedCompany.ts';

type Order = [code: string, recipientName: string, boxCount: number];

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

function uploadOrders(
  {clients, getApi}: SampleCompany,
  clientIndex: number,
  fileName: string,
  orders: Order[],
): Promise<ImportBatch> {
  const addresses = listGridAddresses(getElement(NEIGHBORHOODS, clientIndex));
  const lines = orders.map((order, index) => {
    const {houseNumber, street, postalCode} = getElement(addresses, index);
    return [
      ...order,
      `"${houseNumber} ${street}, San Juan"`,
      postalCode,
    ].join();
  });
  const text = [
    'trackingCode,recipientName,boxCount,addressText,postalCode',
    ...lines,
  ].join('\n');
  return getApi('dispatcher').request(importEndpoints.create, {
    body: {clientId: getElement(clients, clientIndex).id},
    file: {name: fileName, bytes: Buffer.from(text)},
  });
}

/** Leaves a saved import, a review of its corrected copy, and a review of another shop's same order numbers. */
export async function seedImports(company: SampleCompany): Promise<void> {
  const {id} = await uploadOrders(company, 0, 'pedidos.csv', ORDERS);
  await company
    .getApi('dispatcher')
    .request(importEndpoints.save, {params: {id}, body: {}});
  await uploadOrders(company, 0, 'pedidos-corregidos.csv', CORRECTED_ORDERS);
  await uploadOrders(company, 2, 'tienda-en-linea.csv', OTHER_SHOP_ORDERS);
}
