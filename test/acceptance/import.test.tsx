import {screen} from '@testing-library/react-native';
import {shipmentEndpoints} from '@tramo/domain';
import {readManifestFixture} from '../support/builders';
import {renderAppAs} from '../support/renderApp';
import {BOTH_SERVERS} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

describe.each(BOTH_SERVERS)('on the $name server', server => {
  test('import validation: flags the rows without an address, and skipping them saves the other 8', async () => {
    const {dispatcher} = await createTestCompany(server);
    const app = await renderAppAs(dispatcher);
    app.phone.setState({
      pickedFile: readManifestFixture('two-missing-addresses.csv'),
    });

    await app.openMenuItem('Import');
    await app.selectOption('Client', 'Acme');
    await app.pressButton('Choose a file');

    const errorTitles = await screen.findAllByText(/^Row \d+ · /);
    expect(errorTitles.map(title => title.props.children)).toEqual([
      'Row 2 · Address',
      'Row 7 · Address',
    ]);
    expect(
      screen.getByRole('button', {name: 'Save valid rows'}),
    ).toBeDisabled();

    await app.pressButton('Skip invalid rows');

    expect(await screen.findByText('Recipient 10')).toBeOnTheScreen();
    expect(
      await screen.findByRole('heading', {name: 'Shipments'}),
    ).toBeOnTheScreen();
    expect(
      (await dispatcher.request(shipmentEndpoints.list)).items,
    ).toHaveLength(8);
  });
});
