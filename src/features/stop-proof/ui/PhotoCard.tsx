import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useAction} from '@/shared/api/mutationHooks';
import {useDevice} from '@/shared/services/AppServices';
import {RADIUS} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {OpenSettingsButton} from '@/shared/ui/OpenSettingsButton';

interface PhotoCardProps {
  photoUri: string | null;
  onChange: (photoUri: string) => void;
}

export function PhotoCard({photoUri, onChange}: PhotoCardProps): ReactElement {
  const {t} = useTranslation();
  const {permissions, photoCapture} = useDevice();
  const capture = useAction(async () => {
    const permission = await permissions.requestCamera();
    const capturedUri =
      permission === 'granted' && (await photoCapture.takePhoto());
    if (capturedUri) {
      onChange(capturedUri);
    }
    return permission;
  });

  if (!photoUri) {
    return (
      <>
        {capture.data === 'denied' && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={t('stopProof.cameraDenied')}>
            <OpenSettingsButton />
          </Banner>
        )}
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('stopProof.takePhoto')}
          isBusy={capture.isPending}
          onPress={capture.mutate}
        />
      </>
    );
  }
  return (
    <Card>
      <Row gap="md" align="stretch">
        <Image
          source={{uri: photoUri}}
          aria-label={t('stopProof.photo')}
          style={styles.photo}
        />
        <Column fill justify="space-between">
          <Row gap="xs">
            <Icon name="check-circle" size={20} color="success" />
            <AppText weight="medium" color="success">
              {t('stopProof.photoReady')}
            </AppText>
          </Row>
          <Button
            variant="outline"
            icon="camera-retake-outline"
            label={t('stopProof.retakePhoto')}
            isBusy={capture.isPending}
            onPress={capture.mutate}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {flex: 1, height: 128, borderRadius: RADIUS.control},
});
