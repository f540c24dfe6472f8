import type {TcpClient} from '@/shared/device/tcp';
import {recordOutput, type FakePhone, type PrinterCondition} from './fakePhone';

/** Returns the three lines with which a Zebra printer answers `~HS`. */
export function buildHostStatus(condition: PrinterCondition): string {
  const paperOut = Number(condition === 'paper_out');
  const paused = Number(condition === 'paused');
  const headOpen = Number(condition === 'head_open');
  const bufferedLabelCount = Number(condition === 'stalled');
  return [
    `030,${paperOut},${paused},1218,00${bufferedLabelCount},0,0,0,000,0,0,0`,
    `000,0,${headOpen},0,0,2,6,0,00000000,1,000`,
    '1234,0',
  ]
    .map(line => `\x02${line}\x03\r\n`)
    .join('');
}

/** Opens no socket: every address is one printer, in the phone's `printerCondition`. */
export function createFakeTcpClient(phone: FakePhone): TcpClient {
  return {
    connect(_address, onText) {
      function writeText(text: string): Promise<void> {
        const {printerCondition} = phone.getState();
        if (text === '~HS' && printerCondition !== 'silent') {
          onText(buildHostStatus(printerCondition));
        } else if (printerCondition === 'ready') {
          recordOutput(phone, 'printedFiles', {
            name: 'label.zpl',
            mediaType: 'text/plain',
            bytes: new TextEncoder().encode(text),
          });
        }
        return Promise.resolve();
      }

      return phone.getState().printerCondition === 'refusing'
        ? Promise.reject(new Error('The fake printer refused the connection'))
        : Promise.resolve({writeText, close: () => undefined});
    },
  };
}
