import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '@/shared/device/files';

export function PdfViewer({uri, onError}: PdfViewerProps): ReactElement {
  return (
    <Pdf
      style={StyleSheet.absoluteFill}
      source={{uri}}
      trustAllCerts={false}
      onError={onError}
    />
  );
}
