import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {useIsScreenActive} from '@/shared/lib/useIsScreenActive';
import {useDevice} from '@/shared/services/AppServices';
import {Banner} from '@/shared/ui/Banner';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';
import {TextField} from '@/shared/ui/TextField';
import {ScanCamera} from './ScanCamera';

interface ScanFieldProps {
  placeholder?: string;
  onScan: (code: string) => void;
}

/** Takes codes from a keyboard-wedge scanner, the keyboard or the camera. */
export function ScanField({placeholder, onScan}: ScanFieldProps): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  const isScreenActive = useIsScreenActive();
  const inputRef = useRef<TextInput>(null);
  const [cameraState, setCameraState] = useState<
    'closed' | 'open' | 'unavailable'
  >('closed');

  useEffect(() => {
    if (isScreenActive) {
      inputRef.current?.focus();
    }
  }, [isScreenActive]);

  // The input is uncontrolled, because React state lags behind a scanner's keystrokes.
  function submitText(text: string): void {
    inputRef.current?.clear();
    if (text.trim()) {
      onScan(text.trim());
    }
  }

  async function openCamera(): Promise<void> {
    setCameraState(
      (await permissions.requestCamera()) === 'granted'
        ? 'open'
        : 'unavailable',
    );
  }

  return (
    <Column gap="md">
      <Row>
        <Column fill>
          <TextField
            ref={inputRef}
            label={t('scan.placeholder')}
            hideLabel
            placeholder={placeholder ?? t('scan.placeholder')}
            icon="barcode-scan"
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            submitBehavior="submit"
            blurOnSubmit={false}
            onSubmitEditing={event => submitText(event.nativeEvent.text)}
          />
        </Column>
        {cameraState === 'open' ? (
          <IconButton
            variant="solid"
            icon="camera-off-outline"
            label={t('scan.closeCamera')}
            onPress={() => setCameraState('closed')}
          />
        ) : (
          <IconButton
            variant="outline"
            icon="camera-outline"
            label={t('scan.openCamera')}
            onPress={() => void openCamera()}
          />
        )}
      </Row>
      {cameraState === 'open' && isScreenActive && (
        <ScanCamera
          onScan={onScan}
          onError={() => setCameraState('unavailable')}
        />
      )}
      {cameraState === 'unavailable' && (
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
