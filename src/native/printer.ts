import {Platform} from 'react-native';
import RNPrint from 'react-native-print';
import type {Printer} from '@/shared/device/files';

export const printer: Printer = {
  async printPdf({uri, name}) {
    const jobName: unknown = await RNPrint.print({
      filePath: uri.replace('file://', ''),
      jobName: name,
    });
    return Platform.OS === 'ios' && !jobName ? 'canceled' : 'printed';
  },
};
