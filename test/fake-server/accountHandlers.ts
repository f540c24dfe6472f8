import {randomUUID} from 'node:crypto';
import {
  assertUserIsActive,
  authEndpoints,
  clientEndpoints,
  companyEndpoints,
  DomainError,
  failureReasonEndpoints,
  instructionEndpoints,
  newUserSchema,
  summarizeSetup,
  userEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {createFilteredPage} from './store.ts';

export function addAccount({accounts, store}, fields) {
  const {password, ...userFields} = newUserSchema.parse(fields);
  const user = store.users.saveRecord({
    ...userFields,
    companyId: store.company.id,
  });
  const account = {user, password, store, tokens: new Set()};
  accounts.push(account);
  return account;
}

export function findAccountByToken(accounts, token) {
  const account = accounts.find(({tokens}) => tokens.has(token));
  if (!account) {
    throw new DomainError('invalid_token', 'The token is unknown');
  }
  assertUserIsActive(account.user);
  return account;
}

export function issueSession({user, store, tokens}) {
  assertUserIsActive(user);
  const session = {
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    user,
    company: store.company,
  };
  tokens.add(session.accessToken).add(session.refreshToken);
  return session;
}

function signIn({accounts}, {body}) {
  const account = accounts.find(
    ({user, password}) =>
      user.email === body.email && password === body.password,
  );
  if (!account) {
    throw new DomainError(
      'invalid_credentials',
      'The email or the password is incorrect',
    );
  }
  return issueSession(account);
}

function updateCompany({store}, {body}) {
  store.isDepotConfirmed ||= 'homeDepot' in body;
  return Object.assign(store.company, body);
}

function getSetup({store}) {
  return summarizeSetup({
    depot: Boolean(store.isDepotConfirmed),
    region: true,
    client: store.clients.listRecords().length > 0,
    zone: store.zones.listRecords().length > 0,
    driver: store.users.listRecords().some(user => user.role === 'driver'),
    import: store.shipments.listRecords().length > 0,
    hasRoute: store.routes.listRecords().length > 0,
  });
}

function createSettingHandlers(endpoints, tableName) {
  return [
    [
      endpoints.list,
      ({store}) => createFilteredPage(store[tableName].listRecords()),
    ],
    [endpoints.create, ({store}, {body}) => store[tableName].saveRecord(body)],
  ];
}

export const accountHandlers = [
  [authEndpoints.login, signIn],
  [
    authEndpoints.refresh,
    ({accounts}, {body}) =>
      issueSession(findAccountByToken(accounts, body.refreshToken)),
  ],
  [
    authEndpoints.logout,
    ({accounts}, {body}) =>
      accounts.forEach(({tokens}) => tokens.delete(body.refreshToken)),
  ],
  [companyEndpoints.get, ({store}) => store.company],
  [companyEndpoints.update, updateCompany],
  [companyEndpoints.getSetup, getSetup],
  [
    userEndpoints.list,
    ({store}, {query: {role}}) =>
      createFilteredPage(store.users.listRecords(), {role}),
  ],
  [userEndpoints.create, (context, {body}) => addAccount(context, body).user],
  ...createSettingHandlers(failureReasonEndpoints, 'failureReasons'),
  ...createSettingHandlers(clientEndpoints, 'clients'),
  ...createSettingHandlers(instructionEndpoints, 'instructions'),
  ...createSettingHandlers(zoneEndpoints, 'zones'),
];
