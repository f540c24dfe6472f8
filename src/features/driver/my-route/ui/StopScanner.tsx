import type {Route, Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {ScanField} from '@/entities/scan/ui/ScanField';
import {SPACING} from '@/shared/theme/tokens';
import {Banner} from '@/shared/ui/Banner';
import {Column} from '@/shared/ui/layout';
import {useStopScan} from '../model/useStopScan';

interface StopScannerProps {
  routes: Route[];
  onOpenStop: (stop: Stop) => void;
}

export function StopScanner({
  routes,
  onOpenStop,
}: StopScannerProps): ReactElement {
  const {scanNotice, scanCode} = useStopScan(routes, onOpenStop);
  return (
    <Column gap="sm" style={styles.panel}>
      <ScanField onScan={scanCode} />
      {scanNotice !== null && (
        <Banner tone="warning" icon="barcode" title={scanNotice} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
});
