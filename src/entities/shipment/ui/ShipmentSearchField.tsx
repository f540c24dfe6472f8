import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useScanCamera} from '@/entities/scan/model/useScanCamera';
import {ScanCameraPanel} from '@/entities/scan/ui/ScanCameraPanel';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/layout';
import {SearchField} from '@/shared/ui/SearchField';

interface ShipmentSearchFieldProps {
  value: string;
  onChange: (search: string) => void;
}

export function ShipmentSearchField({
  value,
  onChange,
}: ShipmentSearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const camera = useScanCamera();

  function searchForCode(code: string): void {
    camera.closeCamera();
    onChange(code);
  }

  return (
    <Column gap="md">
      <SearchField
        label={t('shipmentSearch.placeholder')}
        value={value}
        onChange={searchForCode}
        trailing={
          camera.status === 'open' ? (
            <IconButton
              icon="camera-off-outline"
              color="brand"
              label={t('scan.closeCamera')}
              onPress={camera.closeCamera}
            />
          ) : (
            <IconButton
              icon="barcode-scan"
              color="brand"
              label={t('shipmentSearch.scan')}
              onPress={camera.openCamera}
            />
          )
        }
      />
      <ScanCameraPanel camera={camera} onScan={searchForCode} />
    </Column>
  );
}
