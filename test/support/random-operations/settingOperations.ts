import {
  billingDetailsEndpoints,
  clientEndpoints,
  companyEndpoints,
  failureReasonEndpoints,
  instructionEndpoints,
  userEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {
  createClient,
  createZone,
  FAILURE,
  listItems,
  setDefaultInstruction,
} from '../builders.ts';
import {createCredentials} from '../testCompany.ts';

function changeCompany({company, pickElement, sendCommand}) {
  const rules = {
    distanceMode: pickElement(['warn', 'block']),
    distanceLimitM: pickElement([50, 200, 1000]),
    maxAttempts: pickElement([1, 1, 2]),
  };
  return sendCommand(
    ...pickElement([
      [companyEndpoints.update, {}, rules],
      [companyEndpoints.update, {}, rules],
      [billingDetailsEndpoints.updateForCompany, {}, {taxNumber: '66-1'}],
      [
        billingDetailsEndpoints.updateForClient,
        company.client,
        {terms: 'Net 30'},
      ],
    ]),
  );
}

/** The builders need the company's first client, so it stays active. */
async function changeClient({company, pickElement, sendCommand}) {
  const clients = await listItems(company, clientEndpoints.list);
  const client =
    pickElement(clients.filter(({id}) => id !== company.client.id)) ??
    (await createClient(company));
  await sendCommand(
    ...pickElement([
      [clientEndpoints.update, client, {active: !client.active}],
      [clientEndpoints.delete, client],
    ]),
  );
}

/** Changes a manager, because the scenario acts as every other role. */
async function changeUser({company, pickElement, sendCommand}) {
  const users = await listItems(company, userEndpoints.list);
  const credentials = createCredentials();
  const user =
    users.find(({role}) => role === 'manager') ??
    (await sendCommand(
      userEndpoints.create,
      {},
      {name: 'Marta Manager', role: 'manager', ...credentials},
    ));
  await sendCommand(
    ...pickElement([
      [userEndpoints.update, user, {active: !user.active}],
      [userEndpoints.resetPassword, user, credentials],
      [userEndpoints.delete, user],
    ]),
  );
}

async function changeZone({company, pickElement, pickItem, sendCommand}) {
  const zone =
    (await pickItem(zoneEndpoints.list)) ?? (await createZone(company));
  await sendCommand(
    ...pickElement([
      [zoneEndpoints.update, zone, {active: !zone.active}],
      [zoneEndpoints.delete, zone],
    ]),
  );
}

async function changeInstruction({
  company,
  pickElement,
  pickItem,
  sendCommand,
}) {
  const instruction =
    (await pickItem(instructionEndpoints.list)) ??
    (await setDefaultInstruction(company, 'Knock'));
  await sendCommand(
    ...pickElement([
      [
        instructionEndpoints.update,
        instruction,
        {label: pickElement(['Ring twice', 'Call first'])},
      ],
      [instructionEndpoints.delete, instruction],
    ]),
  );
}

async function changeFailureReason({company, pickElement, sendCommand}) {
  const reasons = await listItems(company, failureReasonEndpoints.list);
  const reason =
    reasons.find(({label}) => label === FAILURE.reason) ??
    (await sendCommand(
      failureReasonEndpoints.create,
      {},
      {label: FAILURE.reason},
    ));
  await sendCommand(
    ...pickElement([
      [failureReasonEndpoints.update, reason, {nextStep: 'hold'}],
      [
        failureReasonEndpoints.update,
        reason,
        {nextStep: pickElement(['hold', 'retry'])},
      ],
      [failureReasonEndpoints.delete, reason],
    ]),
  );
}

export const operations = [
  {
    runOperation: changeCompany,
    weight: 1,
    endpoints: [
      companyEndpoints.update,
      billingDetailsEndpoints.updateForCompany,
      billingDetailsEndpoints.updateForClient,
    ],
  },
  {
    runOperation: changeClient,
    weight: 1,
    endpoints: [
      clientEndpoints.create,
      clientEndpoints.update,
      clientEndpoints.delete,
    ],
  },
  {
    runOperation: changeUser,
    weight: 1,
    endpoints: [
      userEndpoints.create,
      userEndpoints.update,
      userEndpoints.resetPassword,
      userEndpoints.delete,
    ],
  },
  {
    runOperation: changeZone,
    weight: 1,
    endpoints: [
      zoneEndpoints.create,
      zoneEndpoints.update,
      zoneEndpoints.delete,
    ],
  },
  {
    runOperation: changeInstruction,
    weight: 1,
    endpoints: [
      instructionEndpoints.create,
      instructionEndpoints.update,
      instructionEndpoints.delete,
    ],
  },
  {
    runOperation: changeFailureReason,
    weight: 1,
    endpoints: [
      failureReasonEndpoints.create,
      failureReasonEndpoints.update,
      failureReasonEndpoints.delete,
    ],
  },
];
