import {useEffect, useId, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {useDevice} from '@/shared/services/AppServices';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {useScanCamera} from '../model/useScanCamera';
import {ScanCameraPanel} from './ScanCameraPanel';
import {ScanInput} from './ScanInput';

interface ScanFieldProps {
  placeholder?: string;
  /** True while a sheet or a system dialog covers the screen. The field takes the focus back afterwards. */
  isCovered?: boolean;
  /** When false, the field has the focus only after a tap on it. */
  keepsFocus?: boolean;
  onScan: (code: string) => void;
}

/** Takes codes from a keyboard-wedge scanner, the keyboard or the camera, and keeps the screen awake. */
export function ScanField({
  placeholder,
  isCovered = false,
  keepsFocus = true,
  onScan,
}: ScanFieldProps): ReactElement {
  const {t} = useTranslation();
  const {keepAwake} = useDevice();
  const camera = useScanCamera();
  const isScreenActive = useIsScreenActive();
  const lockTag = useId();

  useEffect(
    () => (isScreenActive ? keepAwake.acquireLock(lockTag) : undefined),
    [isScreenActive, keepAwake, lockTag],
  );

  return (
    <Column gap="md">
      <Row>
        <Column fill>
          <ScanInput
            placeholder={placeholder}
            isActive={isScreenActive && !isCovered && keepsFocus}
            onScan={onScan}
          />
        </Column>
        {camera.status === 'open' ? (
          <IconButton
            variant="solid"
            icon="camera-off-outline"
            label={t('scan.closeCamera')}
            onPress={camera.closeCamera}
          />
        ) : (
          <IconButton
            variant="outline"
            icon="camera-outline"
            label={t('scan.openCamera')}
            onPress={camera.openCamera}
          />
        )}
      </Row>
      <ScanCameraPanel
        camera={camera}
        onScan={code => !isCovered && onScan(code)}
      />
    </Column>
  );
}
