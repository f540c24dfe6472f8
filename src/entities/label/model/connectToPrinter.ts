import type {TcpClient} from '@/shared/device/tcp';
import type {NetworkPrinter} from '@/shared/store/preferenceStore';
import {parseHostStatuses, type HostStatus} from './parseHostStatuses';
import {parsePrinterAddress} from './parsePrinterAddress';
import {PrinterError} from './PrinterError';

const STATUS_TIMEOUT_MS = 2000;
const STATUS_INTERVAL_MS = 200;
const PRINT_TIMEOUT_MS = 10_000;

interface PrinterConnection {
  /** Sends `zpl` at most once. Rejects with a `PrinterError` unless the label printed, as far as the printer can tell. */
  printLabel: (zpl: string) => Promise<void>;
  close: () => void;
}

/** Resolves with null when `promise` does not settle within `timeoutMs`. */
function waitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

function throwUnreachable(): never {
  throw new PrinterError('unreachable');
}

export async function connectToPrinter(
  tcpClient: TcpClient,
  printer: NetworkPrinter,
): Promise<PrinterConnection> {
  // A printer responds in order, so a late response is not taken for that of a later query.
  const statusResolvers: ((status: HostStatus) => void)[] = [];
  let receivedText = '';
  const connection = await tcpClient
    .connect(
      parsePrinterAddress(printer.address) ?? throwUnreachable(),
      text => {
        receivedText += text;
        parseHostStatuses(receivedText).forEach((status, index) =>
          statusResolvers[index]?.(status),
        );
      },
    )
    .catch(throwUnreachable);

  async function writeText(text: string): Promise<void> {
    const isWritten = await waitWithTimeout(
      connection.writeText(text).then(
        () => true,
        () => false,
      ),
      PRINT_TIMEOUT_MS,
    );
    if (!isWritten) {
      throw new PrinterError('unconfirmed');
    }
  }

  /** Throws the failure that the printer reports. Returns null when it does not respond. */
  async function checkStatus(): Promise<HostStatus | null> {
    const response = new Promise<HostStatus>(resolve =>
      statusResolvers.push(resolve),
    );
    await writeText('~HS');
    const status = await waitWithTimeout(response, STATUS_TIMEOUT_MS);
    if (status?.failure) {
      throw new PrinterError(status.failure);
    }
    return status;
  }

  async function waitUntilPrinted(): Promise<void> {
    const deadline = Date.now() + PRINT_TIMEOUT_MS;
    let status: HostStatus | null;
    do {
      await new Promise<void>(resolve =>
        setTimeout(resolve, STATUS_INTERVAL_MS),
      );
      status = await checkStatus();
    } while (status?.hasPendingLabels && Date.now() < deadline);
    // A timeout is not a success: some printers stop responding when they run out of paper.
    if (!status || status.hasPendingLabels) {
      throw new PrinterError('unconfirmed');
    }
  }

  async function printAndConfirm(zpl: string): Promise<void> {
    // A stopped printer would keep the label, and print it in addition to the user's retry.
    await checkStatus();
    await writeText(zpl);
    await waitUntilPrinted();
  }

  return {
    printLabel: printer.confirmsLabels ? printAndConfirm : writeText,
    close: () => connection.close(),
  };
}
