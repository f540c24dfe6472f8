import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {Banner} from '@/shared/ui/Banner';
import {IconButton} from '@/shared/ui/IconButton';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';
import type {ScanCameraState} from '../model/useScanCamera';
import {ScanCamera} from './ScanCamera';

interface ScanCameraPanelProps {
  camera: ScanCameraState;
  onScan: (code: string) => void;
}

/** Shows the open camera, or why it could not open. */
export function ScanCameraPanel({
  camera,
  onScan,
}: ScanCameraPanelProps): ReactElement | null {
  const {t} = useTranslation();
  const isScreenActive = useIsScreenActive();

  if (camera.status === 'unavailable') {
    return (
      <Banner
        tone="warning"
        icon="camera-off-outline"
        title={t('scan.cameraUnavailable')}
        message={t('scan.cameraUnavailableMessage')}
        trailing={
          <IconButton
            icon="close"
            color="warning"
            label={t('scan.dismiss')}
            onPress={camera.closeCamera}
          />
        }>
        <OpenSettingsButton />
      </Banner>
    );
  }
  return camera.status === 'open' && isScreenActive ? (
    <ScanCamera onScan={onScan} onError={camera.markUnavailable} />
  ) : null;
}
