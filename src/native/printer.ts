import RNPrint from 'react-native-print';
import type {Printer} from '@/shared/device/files';
import {convertUriToPath} from './convertUriToPath';

export const printer: Printer = {
  async printPdf({uri, name}) {
    const jobName: unknown = await RNPrint.print({
      filePath: convertUriToPath(uri),
      jobName: name,
    });
    return jobName ? 'printed' : 'canceled';
  },
};
