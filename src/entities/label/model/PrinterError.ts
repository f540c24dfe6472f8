import type {TFunction} from 'i18next';
import {translateError} from '@/shared/i18n/translateError';

export type PrinterFailure =
  | 'unreachable'
  | 'unconfirmed'
  | 'paper_out'
  | 'ribbon_out'
  | 'head_open'
  | 'paused';

export class PrinterError extends Error {
  readonly failure: PrinterFailure;

  constructor(failure: PrinterFailure) {
    super(`Network printing failed: failure=${failure}`);
    this.name = 'PrinterError';
    this.failure = failure;
  }
}

export function translatePrintError(t: TFunction, error: unknown): string {
  return error instanceof PrinterError
    ? t(`networkPrinter.failures.${error.failure}`)
    : translateError(t, error);
}
