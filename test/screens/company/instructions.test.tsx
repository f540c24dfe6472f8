import {screen} from '@testing-library/react-native';
import {createInstruction} from '../../support/builders';
import {startDriverApp} from '../../support/driverApp';
import {realServer} from '../../support/screenServers';
import {createTestCompany} from '../../support/testCompany';

const LABEL =
  'Call from the gate, wait for the guard, and hand the box only to the person on the label';

test("a long instruction shows in full on the driver's card and on the proof form", async () => {
  const company = await createTestCompany(realServer);
  const {id} = await createInstruction(company, {label: LABEL});
  const {app} = await startDriverApp(company, {
    shipments: [{instructionId: id}],
  });
  expect(await screen.findByText(LABEL)).not.toHaveProp('numberOfLines');

  await app.pressButton('Deliver');
  await screen.findByRole('button', {name: 'Save'});

  expect(screen.getByText(LABEL)).not.toHaveProp('numberOfLines');
});
