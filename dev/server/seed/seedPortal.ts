import {companyEndpoints, getElement, userEndpoints} from '@tramo/domain';
import {signInToPortal, submitPortalForm} from '../../http/portalForms.ts';
import {PORTAL_LOGIN, TEST_PASSWORD} from '../../sample/testLogins.ts';
import type {SampleCompany} from './seedCompany.ts';
import {buildOrdersCsv, type Order} from './seedImports.ts';

const ORDERS: Order[] = [
  ['CA-310401', 'Marta Quiles', 1],
  ['CA-310402', 'Iván Pagán', 2],
  ['CA-310402', 'Sonia Lugo', 1],
];

/** Seeds a portal login of the first client, and a file from it that awaits the office. */
export async function seedPortal(
  {clients, getApi}: SampleCompany,
  serverUrl: string,
): Promise<void> {
  const api = getApi('admin');
  const credentials = {email: PORTAL_LOGIN.email, password: TEST_PASSWORD};
  await api.request(companyEndpoints.update, {body: {phone: '787-555-0100'}});
  await api.request(userEndpoints.create, {
    body: {
      ...PORTAL_LOGIN,
      ...credentials,
      role: 'client',
      clientId: getElement(clients, 0).id,
    },
  });

  const form = new FormData();
  form.append('file', new File([buildOrdersCsv(0, ORDERS)], 'pedidos-web.csv'));
  await submitPortalForm(
    serverUrl,
    '/uploads',
    form,
    await signInToPortal(serverUrl, credentials),
  );
}
