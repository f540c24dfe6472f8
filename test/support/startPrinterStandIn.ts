import {once} from 'node:events';
import {createServer} from 'node:net';
import {buildHostStatus} from '../../dev/device/fakeThermalPrinter';

/** Starts a ZPL printer on a free port of 127.0.0.1. Assign to its `condition` and `blankLabelCount` at any time. */
export async function startPrinterStandIn() {
  const printer = {
    condition: 'ready',
    blankLabelCount: Infinity,
    receivedLabels: [],
  };

  function runCommand(socket, command) {
    if (command !== '~HS') {
      printer.receivedLabels.push(command);
      if (printer.blankLabelCount-- === 0) {
        printer.condition = 'paper_out';
      }
    } else if (printer.condition === 'disconnecting') {
      socket.destroy();
    } else if (printer.condition !== 'silent') {
      // An answer can arrive in several packets.
      const status = buildHostStatus(printer.condition);
      socket.write(status.slice(0, 20));
      setTimeout(() => socket.write(status.slice(20)), 5);
    }
  }

  const server = createServer(socket => {
    let unreadText = '';
    socket.on('error', () => socket.destroy());
    socket.on('data', data => {
      unreadText = (unreadText + data).replace(/~HS|\^XA.*?\^XZ/gs, command => {
        runCommand(socket, command);
        return '';
      });
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(printer, {
    address: `127.0.0.1:${server.address().port}`,
    /** Further connections are refused. */
    stopListening: () => void server.close(),
  });
}
