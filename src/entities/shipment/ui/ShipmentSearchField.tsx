import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScanCamera} from '@/entities/scan/ui/ScanCamera';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {useDevice} from '@/shared/services/AppServices';
import {Banner} from '@/shared/ui/Banner';
import {IconButton} from '@/shared/ui/IconButton';
import {Column} from '@/shared/ui/layout';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';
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
  const {permissions} = useDevice();
  const isScreenActive = useIsScreenActive();
  const [cameraState, setCameraState] = useState<
    'closed' | 'granted' | 'denied'
  >('closed');

  function searchForCode(code: string): void {
    setCameraState('closed');
    onChange(code);
  }

  return (
    <Column gap="md">
      <SearchField
        label={t('shipmentSearch.placeholder')}
        value={value}
        onChange={searchForCode}
        trailing={
          cameraState === 'closed' ? (
            <IconButton
              icon="barcode-scan"
              color="brand"
              label={t('shipmentSearch.scan')}
              onPress={() =>
                void permissions.requestCamera().then(setCameraState)
              }
            />
          ) : (
            <IconButton
              icon="camera-off-outline"
              color="brand"
              label={t('scan.closeCamera')}
              onPress={() => setCameraState('closed')}
            />
          )
        }
      />
      {cameraState === 'granted' && isScreenActive && (
        <ScanCamera
          onScan={searchForCode}
          onError={() => setCameraState('denied')}
        />
      )}
      {cameraState === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('scan.cameraUnavailable')}
          message={t('scan.cameraUnavailableMessage')}>
          <OpenSettingsButton />
        </Banner>
      )}
    </Column>
  );
}
